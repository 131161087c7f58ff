import { usePreventRemove } from '@react-navigation/native';
import noop from 'lodash/noop';
import { LoadingState } from '../../../components/LoadingState';
import { NavigationHeader } from '../../../components/NavigationHeader';
import { Screen } from '../../../components/Screen';

/** With `isBlocking` the screen cannot be left, so no data changes while the task reads it. */
export function ProgressScreen({ title, message, progress, isBlocking = false }) {
  usePreventRemove(isBlocking, noop);
  return (
    <Screen header={!isBlocking && <NavigationHeader title={title} />} isWide>
      <LoadingState message={message} progress={progress} />
    </Screen>
  );
}
