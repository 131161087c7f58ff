import { usePreventRemove } from '@react-navigation/native';
import noop from 'lodash/noop';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { NavigationHeader } from '../../../components/NavigationHeader';
import { ProgressBar } from '../../../components/ProgressBar';
import { Screen } from '../../../components/Screen';
import { useAnnouncement } from '../../../components/useAnnouncement';

/** With `isBlocking` the screen cannot be left, so no data changes while the task uses it. */
export function ProgressScreen({ illustration, heading, progress, isBlocking = false }) {
  const { t } = useTranslation();
  usePreventRemove(isBlocking, noop);
  useAnnouncement(heading);
  return (
    <Screen header={!isBlocking && <NavigationHeader />} isWide>
      <EmptyState
        illustration={illustration}
        title={heading}
        message={isBlocking && t('transfer.keepOpen')}
      >
        <ProgressBar label={heading} progress={progress} />
      </EmptyState>
    </Screen>
  );
}
