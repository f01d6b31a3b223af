import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Card, Column, Row } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { showToast, useErrorToast } from '../../components/Toast';
import { useServices } from '../../contexts/AppContext';
import type { AccessCode } from '../../services/wifi/AccessCode';
import { RADII } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';

/** What the user types on the computer. */
export function AddressCard({ host, accessCode }: { host: string; accessCode: AccessCode }) {
  const { t } = useTranslation('wifi');
  const { device } = useServices();
  const { isNarrow, isShort } = useLayout();
  const showError = useErrorToast();
  const { code, isLocked } = useStore(accessCode.store);
  const digits = Array.from(code);

  function copyAddress() {
    device.copyText(`http://${host}`);
    showToast(t('addressCopied'));
  }

  return (
    <Card $gap={12} $padding={isShort ? '14px' : '24px 14px'} $isCentered>
      {!isShort && <IconTile name="wifi" />}
      <Column $isCentered>
        <Text color="textSecondary" weight="regular" align="center">
          {t('openAddress')}
        </Text>
        <AddressRow>
          <Text variant={isNarrow ? 'title' : 'largeTitle'} numberOfLines={1} adjustsFontSizeToFit>
            {host}
          </Text>
          <IconButton
            icon="content-copy"
            label={t('copyAddress')}
            color="accent"
            iconSize={20}
            onPress={copyAddress}
          />
        </AddressRow>
      </Column>
      {isLocked ? (
        <FullWidthColumn $gap={10}>
          <Notice icon="lock-outline" message={t('locked')} />
          <Button
            label={t('newCode')}
            variant="filled"
            onPress={() => accessCode.renewCode().catch(error => showError('renewCode', error))}
          />
        </FullWidthColumn>
      ) : (
        <FullWidthColumn $gap={8}>
          <Text variant="footnote" color="textSecondary" align="center">
            {t('enterCode')}
          </Text>
          <Row
            accessible
            role="img"
            aria-label={t('codeLabel', { digits: digits.join(' ') })}
            $gap={isNarrow ? 6 : 8}
            $justify="center"
          >
            {digits.map((digit, index) => (
              <DigitTile key={index}>
                <Text variant="largeTitle">{digit}</Text>
              </DigitTile>
            ))}
          </Row>
          <Reminder variant="footnote" color="textSecondary" align="center">
            {t('keepOpen')}
          </Reminder>
        </FullWidthColumn>
      )}
    </Card>
  );
}

const AddressRow = styled(Row)`
  max-width: 100%;
  padding-left: 12px;
`;

const FullWidthColumn = styled(Column)`
  align-self: stretch;
`;

const DigitTile = styled.View`
  flex: 1;
  max-width: 42px;
  min-height: 50px;
  align-items: center;
  justify-content: center;
  border-radius: ${RADII.field}px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;

const Reminder = styled(Text)`
  margin-top: 8px;
`;
