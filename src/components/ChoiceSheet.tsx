import type { IconName } from './Icon';
import { Column } from './layout';
import { ListRow } from './ListRow';
import { ModalSheet } from './ModalSheet';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
}

interface ChoiceSheetProps<Value> {
  title: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Also called before `onChange`. */
  onClose: () => void;
}

/** A list from which the user picks one value. */
export function ChoiceSheet<Value extends string | number>(props: ChoiceSheetProps<Value>) {
  const { title, choices, value, onChange, onClose } = props;
  return (
    <ModalSheet title={title} onClose={onClose}>
      <Column role="radiogroup" aria-label={title}>
        {choices.map(choice => (
          <ListRow
            key={choice.value}
            title={choice.label}
            subtitle={choice.detail}
            icon={choice.icon}
            isChecked={choice.value === value}
            onPress={() => {
              onClose();
              onChange(choice.value);
            }}
          />
        ))}
      </Column>
    </ModalSheet>
  );
}
