import styled from 'styled-components/native';
import { Chip } from '../../../components/Chip';

/** One of several chips that share their row's width. */
export const EqualChip = styled(Chip)`
  flex: 1;
  padding: 0;
`;
