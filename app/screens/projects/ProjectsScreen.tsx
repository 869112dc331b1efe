import { permits } from '@ripieno/contract/ensembles/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnsembleChoice } from '../../contexts/ensemble-choice.tsx';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { useWide } from '../../theme/use-wide.ts';
import { Button, type Action } from '../../widgets/Button.tsx';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { Menu } from '../../widgets/Menu.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { useSwitcherHeading } from '../ensembles/use-switcher-heading.tsx';
import { NoEnsemble } from '../home/NoEnsemble.tsx';
import { ProjectList } from './ProjectList.tsx';

export default function ProjectsScreen({ navigation }: ScreenProps<'Projects'>): ReactNode {
  const { t } = useTranslation(['schedule', 'common']);
  const heading = useSwitcherHeading({ title: t('projects.title'), allowAll: true });
  const { chosen, current, ensembles, query } = useEnsembleChoice();
  const shownEnsembles = chosen ? [chosen] : ensembles;
  const addActions = shownEnsembles
    .filter(({ permission }) => permits(permission, 'organizer'))
    .map(({ id, name }): Action => ({
      label: name,
      onPress: () => navigation.navigate('NewProject', { ensembleId: id }),
    }));
  const [firstAction] = addActions;

  const empty = (
    <EmptyState
      icon="folder-music-outline"
      title={t('projects.empty.title')}
      text={
        firstAction
          ? t('steps.project.text', { ensemble: firstAction.label })
          : t('projects.empty.text')
      }
      action={firstAction && { ...firstAction, label: t('steps.project.action'), icon: 'plus' }}
    />
  );
  return (
    <Screen
      layout="fill"
      title={t('projects.title')}
      heading={heading}
      subtitle={shownEnsembles.length > 1 ? t('common:switcher.all') : current?.name}
      actions={<AddProjectButton actions={addActions} />}
    >
      <QueryView query={query}>
        {() =>
          current ? <ProjectList ensembles={shownEnsembles} empty={empty} /> : <NoEnsemble />
        }
      </QueryView>
    </Screen>
  );
}

/** `actions` has one entry for each ensemble. With several, the button opens them as a menu. */
function AddProjectButton({ actions }: { actions: readonly Action[] }): ReactNode {
  const { t } = useTranslation('schedule');
  const wide = useWide();
  const label = t('projects.add');
  const renderButton = (onPress: () => void): ReactNode => (
    <Button iconOnly={!wide} icon="plus" label={label} onPress={onPress} />
  );
  if (actions.length > 1) return <Menu label={label} items={actions} trigger={renderButton} />;
  return actions[0] && renderButton(actions[0].onPress);
}
