import styled from 'styled-components/native';

/** Positions and widths are percentages of the mark's size. */
const NOTES = [
  { left: 17, top: 58, width: 28, opacity: 1 },
  { left: 34, top: 26, width: 30, opacity: 1 },
  { left: 57, top: 45, width: 28, opacity: 0.55 },
];

/** The three-note mark of the app icon. */
export function BrandMark({ size }: { size: number }) {
  return (
    <Tile aria-hidden style={{ width: size, height: size, borderRadius: size * 0.27 }}>
      {NOTES.map(({ left, top, width, opacity }) => (
        <NoteShape
          key={left}
          style={{ left: `${left}%`, top: `${top}%`, width: `${width}%`, opacity }}
        />
      ))}
    </Tile>
  );
}

const Tile = styled.View`
  background-color: ${({ theme }) => theme.colors.accent};
`;

const NoteShape = styled.View`
  position: absolute;
  height: 17%;
  border-radius: 100px;
  background-color: ${({ theme }) => theme.colors.onAccent};
`;
