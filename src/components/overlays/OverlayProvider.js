import { useMemo, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/scales';
import { createOverlayFunctions } from './createOverlayFunctions';
import { OverlayLayer } from './OverlayLayer';
import { Toast } from './Toast';
import { OverlayContext } from './useOverlays';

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
      {/* Always mounted, because it ignores a keyboard that opened before it mounted. */}
      <KeyboardAvoidingView behavior="padding" style={styles.overlays}>
        <View style={styles.visibleArea}>
          {layers.map(layer => (
            <OverlayLayer key={layer.id} layer={layer} isTop={layer === topLayer} />
          ))}
          <View style={styles.toastArea}>
            {toast && <Toast key={toast.id} toast={toast} onChange={setToast} />}
          </View>
        </View>
      </KeyboardAvoidingView>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  overlays: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  // The layers are positioned absolutely, so they would ignore the keyboard padding without it.
  visibleArea: { flex: 1, pointerEvents: 'box-none' },
  toastArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
});
