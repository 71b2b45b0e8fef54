import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Svg } from 'react-native-svg';

interface ChartCanvasProps {
  height: number;
  /** What a screen reader says in place of the drawing. */
  summary: string;
  onTouch: (x: number, width: number) => void;
  draw: (width: number) => ReactNode;
}

/** A drawing as wide as its parent, which reports where a finger is and still lets it scroll. */
export const ChartCanvas = ({ height, summary, onTouch, draw }: ChartCanvasProps) => {
  const [width, setWidth] = useState(0);

  const follow = (event: GestureResponderEvent) => {
    onTouch(event.nativeEvent.locationX, width);
  };

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={follow}
      onResponderMove={follow}
      style={[styles.canvas, { height }]}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {draw(width)}
        </Svg>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // A touch is located within whatever it lands on, so it must never land on a shape.
  canvas: { pointerEvents: 'box-only' },
});
