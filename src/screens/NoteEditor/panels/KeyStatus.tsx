import { DetectionStatus } from '../../../components/DetectionStatus';
import { useCommittedProject } from '../../../contexts/ProjectContext';
import { useMusicNames } from '../../../contexts/useMusicNames';
import type { Key } from '../../../model/musicalContext';

/** Shows that `value` is the detected key, or offers the way back to it. */
export function KeyStatus({ value, onChange }: { value: Key; onChange: (key: Key) => void }) {
  const { formatKey } = useMusicNames();
  const detectedKey = useCommittedProject(project => project.detectedContext.key);
  if (!detectedKey) return null;
  return (
    <DetectionStatus
      valueText={formatKey(value)}
      detectedText={formatKey(detectedKey)}
      onRestore={() => onChange(detectedKey)}
    />
  );
}
