import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Hairline } from '../theme/primitives.ts';
import { Notice, type NoticeProps } from './Notice.tsx';

/** A state of the whole screen, such as being offline. It goes directly below the header. */
export function Banner({ tone = 'late', ...notice }: NoticeProps): ReactNode {
  return (
    <View>
      <Hairline />
      <Notice tone={tone} {...notice} />
    </View>
  );
}
