import type { EffectType } from '@pitchloom/audio-engine';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Field } from '../../components/Field';
import { IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useOpenProject } from '../../contexts/ProjectContext';
import type { Clip } from '../../model/project';
import { addEffect } from '../../reducers/effects';
import { RADII } from '../../theme/metrics';
import { ClipEffectCard } from './ClipEffectCard';
import { EFFECT_APPEARANCE } from './effectAppearance';

const CHOICE_ORDER: EffectType[] = [
  'reverb',
  'eq',
  'pitch',
  'echo',
  'distortion',
  'robot',
  'telephone',
];
const MAX_CHOICES_PER_ROW = 5;

/** The clip's effects in order of processing, one of them expanded, and those that can be added. */
export function ClipEffects({ clip }: { clip: Clip }) {
  const { t } = useTranslation('effects');
  const { session } = useOpenProject();
  const [expandedType, setExpandedType] = useState(clip.effects.at(0)?.type);
  const unusedTypes = CHOICE_ORDER.filter(
    type => !clip.effects.some(effect => effect.type === type),
  );
  const columnCount = unusedTypes.length === MAX_CHOICES_PER_ROW ? MAX_CHOICES_PER_ROW : 4;

  function chooseEffect(type: EffectType) {
    session.applyEdit('effect.add', draft => addEffect(draft, clip.id, type));
    setExpandedType(type);
  }

  return (
    <>
      {clip.effects.length === 0 && (
        <EmptyState $gap={4} $isCentered>
          <Text weight="semibold">{t('emptyTitle')}</Text>
          <Text variant="footnote" color="textSecondary" align="center">
            {t('emptyMessage')}
          </Text>
        </EmptyState>
      )}
      {clip.effects.map(effect => (
        <ClipEffectCard
          key={effect.type}
          clipId={clip.id}
          effect={effect}
          isExpanded={effect.type === expandedType}
          onToggleExpanded={() =>
            setExpandedType(effect.type === expandedType ? undefined : effect.type)
          }
        />
      ))}
      {unusedTypes.length > 0 && (
        <Field label={t('addHeading')}>
          <Choices>
            {unusedTypes.map(type => (
              <Choice
                key={type}
                aria-label={t('add', { effect: t(`names.${type}`) })}
                onPress={() => chooseEffect(type)}
                $columnCount={columnCount}
              >
                <IconTile
                  name={EFFECT_APPEARANCE[type].icon}
                  color={EFFECT_APPEARANCE[type].color}
                  size={44}
                />
                <Text
                  variant="caption"
                  color="textSecondary"
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {t(`names.${type}`)}
                </Text>
              </Choice>
            ))}
          </Choices>
        </Field>
      )}
    </>
  );
}

const EmptyState = styled(Column)`
  padding: 22px 28px;
  border: 1px dashed ${({ theme }) => theme.colors.border};
  border-radius: ${RADII.card}px;
`;

const Choices = styled(Row)`
  flex-wrap: wrap;
  row-gap: 10px;
  margin: 0 -6px;
`;

const Choice = styled(Touchable)<{ $columnCount: number }>`
  width: ${({ $columnCount }) => 100 / $columnCount}%;
  align-items: center;
  gap: 5px;
`;
