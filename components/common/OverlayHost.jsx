import { Fragment, useCallback, useEffect, useMemo, useRef, useState } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { OverlayContext } from "../../contexts/OverlayContext";
import ChoiceDialog from "./ChoiceDialog";
import ProgressDialog from "./ProgressDialog";
import TapGuard from "./TapGuard";
import Toast from "./Toast";

/**
 * Renders dialogs and toasts above `children`. They are ordinary views and not native modals,
 * because the lock and the app-switcher protection cannot cover a native modal.
 */
export default function OverlayHost({ children }) {
  const [overlays, setOverlays] = useState([]);
  const [progress, setProgress] = useState(null);
  const [toast, setToast] = useState(null);
  const nextIdRef = useRef(0);
  const closersRef = useRef(new Set());
  const isMountedRef = useRef(true);
  const hideToast = useCallback(() => setToast(null), []);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const overlayActions = useMemo(() => {
    function showOverlay(renderOverlay) {
      Keyboard.dismiss();
      const id = nextIdRef.current++;
      return new Promise((resolve) => {
        function close(result) {
          setOverlays((current) => current.filter((overlay) => overlay.id !== id));
          closersRef.current.delete(close);
          resolve(result);
        }
        closersRef.current.add(close);
        setOverlays((current) => [...current, { id, close, element: renderOverlay(close) }]);
      });
    }

    async function runWithProgress(title, runTask, { isCancellable = false } = {}) {
      Keyboard.dismiss();
      const controller = new AbortController();
      const onCancel = isCancellable ? () => controller.abort() : null;
      function reportProgress(fraction) {
        const percent = Math.round(fraction * 100);
        setProgress((current) =>
          current && current.percent !== percent ? { ...current, percent } : current
        );
      }
      setProgress({ title, percent: 0, onCancel });
      try {
        const result = await runTask(reportProgress, controller.signal);
        // Like an unmounted dialog, this never resolves once the diary has locked. The flow's next
        // step could open a share sheet above the lock screen.
        return isMountedRef.current ? result : new Promise(() => {});
      } finally {
        setProgress(null);
      }
    }

    return {
      showOverlay,
      runWithProgress,
      closeOverlays: () => closersRef.current.forEach((close) => close(null)),
      showDialog: (props) => showOverlay((close) => <ChoiceDialog {...props} onClose={close} />),
      showToast: (message, action) => setToast({ id: nextIdRef.current++, message, action })
    };
  }, []);

  const topOverlay = overlays.at(-1);
  const isBlocked = Boolean(topOverlay || progress);

  useEffect(() => {
    if (!isBlocked) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      topOverlay?.close(null);
      return true;
    });
    return () => subscription.remove();
  }, [isBlocked, topOverlay]);

  return (
    <OverlayContext value={overlayActions}>
      {/* Without collapsable={false}, toggling aria-hidden would reparent the native screens. */}
      <View style={styles.content} aria-hidden={isBlocked} collapsable={false}>
        {children}
      </View>
      {toast && (
        <Toast key={toast.id} message={toast.message} action={toast.action} onHide={hideToast} />
      )}
      {progress && <ProgressDialog {...progress} />}
      {topOverlay && <Fragment key={topOverlay.id}>{topOverlay.element}</Fragment>}
      <TapGuard overlayId={topOverlay?.id} />
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 }
});
