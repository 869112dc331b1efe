import { useMemo, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { styled } from 'styled-components/native';
import { useDevice } from '../contexts/device.tsx';
import { splitAtLinks } from '../formatters/links.ts';
import { Body } from '../theme/primitives.ts';

const Link = styled.Text`
  color: ${({ theme }) => theme.accent};
  text-decoration-line: underline;
`;

/** What a user wrote, as plain text in which web and email addresses can be tapped. */
export function LinkedText({ children }: { children: string }): ReactNode {
  const { openUrl } = useDevice();
  const runs = useMemo(() => splitAtLinks(children), [children]);

  // In a browser a real link can also be reached by keyboard, copied and previewed.
  const leadingTo = (url: string): object =>
    Platform.OS === 'web'
      ? { href: url, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer ugc' } }
      : { onPress: () => void openUrl(url).catch(console.warn) };

  return (
    <Body selectable>
      {runs.map(({ text, url }, index) =>
        url ? (
          <Link key={index} role="link" {...leadingTo(url)}>
            {text}
          </Link>
        ) : (
          text
        ),
      )}
    </Body>
  );
}
