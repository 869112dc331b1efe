import { styled } from 'styled-components/native';

/** Limits profiles, posts and public pages to a readable width in a wide window. */
export const ContentColumn = styled.View`
  align-self: center;
  width: 100%;
  max-width: 720px;
`;
