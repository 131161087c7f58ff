import uniqueId from 'lodash/uniqueId';
import { useMemo, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { waitForNextTask } from '../../utils/waitForNextTask';
import { SPACING } from '../theme/scales';
import { ActionList } from './ActionList';
import { ConfirmationDialog } from './ConfirmationDialog';
import { OverlayLayer } from './OverlayLayer';
import { ProgressDialog } from './ProgressDialog';
import { Sheet } from './Sheet';
import { Toast } from './Toast';
import { OverlayContext } from './useOverlays';

function createOverlayFunctions(setLayers, setToast) {
  function closeLayer(id) {
    Keyboard.dismiss();
    setLayers(layers =>
      layers.map(layer => (layer.id === id ? { ...layer, isClosing: true } : layer)),
    );
  }

  function showLayer(render, id = uniqueId()) {
    Keyboard.dismiss();
    return new Promise(resolve => {
      function close(result = null) {
        closeLayer(id);
        resolve(result);
      }
      function remove() {
        setLayers(layers => layers.filter(layer => layer.id !== id));
      }
      setLayers(layers => [...layers, { id, render, close, remove, isClosing: false }]);
    });
  }

  function showSheet({ renderContent, ...props }) {
    return showLayer((close, visibility) => (
      <Sheet {...props} visibility={visibility} onClose={() => close()}>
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
    return Boolean(await showLayer(close => <ConfirmationDialog {...props} onAnswer={close} />));
  }

  async function runWithProgress(message, task) {
    const id = uniqueId();
    showLayer(() => <ProgressDialog message={message} />, id);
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
    showFullScreen: ({ renderContent }) => showLayer(close => renderContent(close)),
    showToast: toast => setToast({ ...toast, id: uniqueId() }),
  };
}

/**
 * Hosts sheets, dialogs and toasts in the app's own view tree. A native modal would cover toasts,
 * and on iOS the system pickers cannot open while one is being dismissed.
 */
export function OverlayProvider({ children }) {
  const [layers, setLayers] = useState([]);
  const [toast, setToast] = useState(null);
  const overlayFunctions = useMemo(() => createOverlayFunctions(setLayers, setToast), []);
  const topLayer = layers.findLast(layer => !layer.isClosing);

  return (
    <OverlayContext value={overlayFunctions}>
      <View collapsable={false} aria-hidden={Boolean(topLayer)} style={styles.content}>
        {children}
      </View>
      {layers.map(layer => (
        <OverlayLayer key={layer.id} layer={layer} isTop={layer === topLayer} />
      ))}
      {/* Always mounted: it only learns of a keyboard that opens after it mounts. */}
      <KeyboardAvoidingView behavior="padding" style={styles.toastArea}>
        {toast && <Toast key={toast.id} toast={toast} onChange={setToast} />}
      </KeyboardAvoidingView>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  toastArea: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
});
