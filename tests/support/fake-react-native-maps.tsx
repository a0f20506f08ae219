import { jest } from "@jest/globals";
import { useImperativeHandle, useState } from "react";
import { View } from "react-native";

export const mapCommands = {
  animateCamera: jest.fn(),
  getCamera: jest.fn(),
  setCamera: jest.fn(),
};

export const redrawMarker = jest.fn();

/** Like the real MapView, it renders its children only after onMapReady. */
export default function MapView({ ref, children, onMapReady, ...props }) {
  const [isReady, setIsReady] = useState(false);
  useImperativeHandle(ref, () => mapCommands, []);

  function handleMapReady() {
    setIsReady(true);
    onMapReady();
  }

  return (
    <View testID="native-map" {...props} onMapReady={handleMapReady}>
      {isReady && children}
    </View>
  );
}

export function Marker({ ref, identifier, ...props }) {
  useImperativeHandle(ref, () => ({ redraw: () => redrawMarker(identifier) }));
  return <View testID={`marker-${identifier}`} {...props} />;
}

export function Polyline(props) {
  return <View testID="polyline" {...props} />;
}
