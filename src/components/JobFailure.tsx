import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../i18n/formatters';
import { getErrorCode } from '../services/AppError';
import { StorageFullError } from '../services/storage/freeSpace';
import { StatusMessage } from './StatusMessage';

interface JobFailureProps extends PropsWithChildren {
  error: unknown;
  /** The title for an error that has no more specific cause. */
  fallbackTitle: string;
  advice: string;
}

/** Names the cause of a failed job, and the space needed when storage is low. */
export function JobFailure({ error, fallbackTitle, advice, children }: JobFailureProps) {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatters();
  const code = getErrorCode(error);
  const isStorageFull = code === 'storage-full';
  const message =
    error instanceof StorageFullError
      ? t('storageNeeded', {
          required: formatByteCount(error.requiredByteCount),
          free: formatByteCount(error.freeByteCount),
        })
      : advice;
  return (
    <StatusMessage
      icon={isStorageFull ? 'harddisk-remove' : 'alert-circle-outline'}
      color={isStorageFull ? 'warning' : 'danger'}
      title={code === 'io' ? fallbackTitle : t(`errors.${code}`)}
      message={message}
    >
      {children}
    </StatusMessage>
  );
}
