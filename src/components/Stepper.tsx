import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { RADII } from '../theme/metrics';
import { IconButton } from './IconButton';
import { Row } from './layout';

interface StepperProps extends PropsWithChildren {
  /** Names the value in both buttons' labels. */
  label: string;
  onStep: (direction: -1 | 1) => void;
  canDecrease?: boolean;
  canIncrease?: boolean;
}

const BUTTON_LOOK = {
  background: 'surfaceRaised',
  size: 38,
  iconSize: 18,
  radius: RADII.field,
} as const;

/** Minus and plus buttons around `children`, which show the value. */
export function Stepper(props: StepperProps) {
  const { label, onStep, canDecrease = true, canIncrease = true, children } = props;
  const { t } = useTranslation();
  return (
    <Row $gap={6}>
      <IconButton
        {...BUTTON_LOOK}
        icon="minus"
        label={t('decrease', { label })}
        isDisabled={!canDecrease}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        {...BUTTON_LOOK}
        icon="plus"
        label={t('increase', { label })}
        isDisabled={!canIncrease}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
