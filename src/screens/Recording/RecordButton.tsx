import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { Spinner } from '../../components/Spinner';
import { Touchable } from '../../components/Touchable';

interface RecordButtonProps {
  isRecording: boolean;
  isBusy: boolean;
  onPress: () => void;
}

export function RecordButton({ isRecording, isBusy, onPress }: RecordButtonProps) {
  const { t } = useTranslation('recording');
  return (
    <View>
      <Ring
        aria-label={t(isRecording ? 'stop' : 'start')}
        disabled={isBusy}
        onPress={() => onPress()}
      >
        {isBusy ? (
          <Spinner color="danger" />
        ) : (
          <Shape $size={isRecording ? 30 : 58} $radius={isRecording ? 8 : 29} />
        )}
      </Ring>
      {isRecording && <DoubleTapGuard />}
    </View>
  );
}

const Ring = styled(Touchable)`
  align-self: center;
  align-items: center;
  justify-content: center;
  width: 76px;
  height: 76px;
  border-radius: 38px;
  border: 3px solid ${({ theme }) => theme.colors.textPrimary};
`;

const Shape = styled.View<{ $size: number; $radius: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $radius }) => $radius}px;
  background-color: ${({ theme }) => theme.colors.danger};
`;
