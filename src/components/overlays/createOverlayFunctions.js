import uniqueId from 'lodash/uniqueId';
import { Keyboard } from 'react-native';
import { waitForNextTask } from '../../utils/waitForNextTask';
import { focusElement, getLastPressedControl } from '../screenReaderFocus';
import { ActionList } from './ActionList';
import { ConfirmationDialog } from './ConfirmationDialog';
import { ProgressDialog } from './ProgressDialog';
import { Sheet } from './Sheet';

/** Returns the functions that useOverlays documents, bound to OverlayProvider's state setters. */
export function createOverlayFunctions(setLayers, setToast) {
  function closeLayer(id) {
    Keyboard.dismiss();
    setLayers(layers =>
      layers.map(layer => (layer.id === id ? { ...layer, isClosing: true } : layer)),
    );
  }

  function showLayer(render, { id = uniqueId(), isDismissible = true } = {}) {
    const openingControl = getLastPressedControl();
    let isCancelled = false;
    Keyboard.dismiss();
    return new Promise(resolve => {
      function close(result = null) {
        isCancelled = !result;
        closeLayer(id);
        resolve(result);
      }
      function remove() {
        setLayers(layers => layers.filter(layer => layer.id !== id));
        // After a result, the caller may have shown another overlay or screen.
        if (isCancelled) focusElement(openingControl);
      }
      const newLayer = { id, render, close, remove, isDismissible, isClosing: false };
      setLayers(layers => [...layers, newLayer]);
    });
  }

  function showSheet({ renderContent, ...props }) {
    return showLayer(({ close, dismiss, visibility }) => (
      <Sheet {...props} visibility={visibility} onDismiss={dismiss}>
        {renderContent(close)}
      </Sheet>
    ));
  }

  async function showActionSheet({ title, actions }) {
    const action = await showSheet({
      title,
      renderContent: close => <ActionList actions={actions.filter(Boolean)} onSelect={close} />,
    });
    return action?.onPress();
  }

  async function showConfirmation(props) {
    const answer = await showLayer(({ close }) => (
      <ConfirmationDialog {...props} onAnswer={close} />
    ));
    return Boolean(answer);
  }

  async function runWithProgress(message, task) {
    const id = uniqueId();
    showLayer(() => <ProgressDialog message={message} />, { id, isDismissible: false });
    try {
      // The task may block the JavaScript thread, so the dialog is drawn first.
      await new Promise(resolve => requestAnimationFrame(resolve));
      await waitForNextTask();
      return await task();
    } finally {
      closeLayer(id);
    }
  }

  return {
    runWithProgress,
    showSheet,
    showActionSheet,
    showConfirmation,
    showFullScreen: ({ renderContent }) => showLayer(({ close }) => renderContent(close)),
    showToast: toast => setToast({ ...toast, id: uniqueId() }),
  };
}
