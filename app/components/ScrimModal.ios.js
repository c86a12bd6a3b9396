// iOS keeps native modals in one chain. Dismissing one that has another on top removes only the top
// one, and leaves an empty layer that takes every touch. Presenting one while another is still there
// shows nothing. So there is only ever one: what opens inside it is drawn in it, and others wait.
import { createContext, useContext, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import Modal from "react-native-modal";
import { Portal } from "react-native-paper";
import useModalTurn from "../hooks/device/useModalTurn";

// No event tells when an unmounted modal has gone.
const DISMISSAL_MS = 150;

const CountLayers = createContext(null);

function NativeModal({ isVisible, children, ...modal }) {
  const shown = useModalTurn(isVisible, modal.animationOutTiming + DISMISSAL_MS);
  const [layers, setLayers] = useState(0);
  return (
    <Modal {...modal} isVisible={shown}>
      <CountLayers value={setLayers}>
        <Portal.Host>
          <View aria-hidden={layers > 0} style={styles.content}>
            {children}
          </View>
        </Portal.Host>
      </CountLayers>
    </Modal>
  );
}

function Layer(modal) {
  const setLayers = useContext(CountLayers);
  useEffect(() => {
    if (!modal.isVisible) return;
    setLayers((count) => count + 1);
    return () => setLayers((count) => count - 1);
  }, [modal.isVisible, setLayers]);

  return (
    <Portal>
      <Modal {...modal} coverScreen={false} />
    </Portal>
  );
}

export default function ScrimModal(modal) {
  return useContext(CountLayers) ? <Layer {...modal} /> : <NativeModal {...modal} />;
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: "center", pointerEvents: "box-none" },
});
