import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import useLatestCallback from 'use-latest-callback';
import { useDevice } from '../../contexts/device.tsx';
import type { LocalFile } from '../../services/device-files.ts';
import { RADIUS } from '../../theme/measures.ts';
import { Strong } from '../../theme/primitives.ts';
import { Icon } from '../Icon.tsx';

interface DropZoneProps {
  onFiles(files: LocalFile[]): void;
  /** Takes all the room of its parent. */
  fill?: boolean;
  children: ReactNode;
}

const Frame = styled.View<{ $fill?: boolean }>`
  ${({ $fill }) => $fill && 'flex: 1;'}
`;

const Target = styled.View`
  position: absolute;
  width: 100%;
  height: 100%;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 8px;
  pointer-events: none;
  border: 2px dashed ${({ theme }) => theme.accent};
  border-radius: ${RADIUS}px;
  background-color: ${({ theme }) => theme.panel};
`;

/** In a browser, takes the files and folders dropped anywhere on its screen, and files pasted. */
export function DropZone({ onFiles, fill, children }: DropZoneProps): ReactNode {
  const { t } = useTranslation('files');
  const { watchDrops } = useDevice().files;
  const focused = useIsFocused();
  const [hovering, setHovering] = useState(false);
  const take = useLatestCallback(onFiles);

  useEffect(() => {
    if (focused) return watchDrops?.({ onHover: setHovering, onFiles: take });
  }, [focused, take, watchDrops]);

  return (
    <Frame $fill={fill}>
      {children}
      {hovering && (
        <Target>
          <Icon name="tray-arrow-down" tone="accent" />
          <Strong>{t('upload.drop')}</Strong>
        </Target>
      )}
    </Frame>
  );
}
