import { memo, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { countPoints, MAX_SIGNATURE_POINTS, strokePath } from "../../../rules/signature";
import { colors, radii } from "../../constants/theme";
import { serverNow } from "../../stores/connection";

// Points are in the pad's own units, so a signature survives turning the phone.
const WIDTH = 600;
const PIECE_POINTS = 64;

const KEY_STEP = 16;
const ARROWS = { ArrowLeft: [-1, 0], ArrowRight: [1, 0], ArrowUp: [0, -1], ArrowDown: [0, 1] };
// A screen reader passes keys on only to an application.
const ACCESS = Platform.select({
  web: { role: "application", tabIndex: 0 },
  default: { role: "img", accessibilityHint: "Double-tap and hold, then draw." },
});
const always = () => true;
const never = () => false;
const within = (value, most) => Math.round(Math.min(Math.max(value, 0), most) * 10) / 10;

const Piece = memo(function Piece({ stroke, from, until }) {
  return (
    <Path
      d={strokePath(stroke.slice(from, until))}
      fill="none"
      stroke={colors.text}
      strokeWidth={4}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

// A move redraws only the last piece, so the 2,000th point costs what the first did.
const piecesOf = (stroke, index) =>
  Array.from({ length: Math.ceil(stroke.length / PIECE_POINTS) }, (_, piece) => {
    const from = piece * PIECE_POINTS;
    const until = Math.min(from + PIECE_POINTS + 1, stroke.length);
    return <Piece key={`${index} ${piece}`} stroke={stroke} from={from} until={until} />;
  });

/** Fills its parent, whose width over height is `ratio`. `onStroke` gets each finished stroke. */
export default function SignaturePad({
  strokes,
  ratio,
  label,
  hintId,
  disabled,
  onBegin,
  onStroke,
}) {
  const height = WIDTH / ratio;
  const scale = useRef(1);
  const pen = useRef(null);
  const [wet, setWet] = useState(null);

  function addPoint({ nativeEvent: { identifier, pageX, pageY } }) {
    // A palm or a second finger leaves no ink.
    if (!pen.current || identifier !== pen.current.identifier) return;
    const { left, top, stroke, room } = pen.current;
    const x = within((pageX - left) * scale.current, WIDTH);
    const y = within((pageY - top) * scale.current, height);
    const last = stroke.at(-1);
    // A resting finger reports the same place again and again, which is not signing.
    if ((last?.x === x && last.y === y) || stroke.length >= room) return;
    stroke.push({ x, y, t: serverNow() });
    setWet({ stroke });
  }

  function begin(event) {
    const { identifier, pageX, pageY, locationX, locationY } = event.nativeEvent;
    pen.current = {
      identifier,
      left: pageX - locationX,
      top: pageY - locationY,
      stroke: [],
      room: MAX_SIGNATURE_POINTS - countPoints(strokes),
    };
    onBegin();
    addPoint(event);
    // On Android this keeps the page's scroll view from taking the touch.
    return true;
  }

  function end() {
    if (!pen.current) return;
    onStroke(pen.current.stroke);
    pen.current = null;
    setWet(null);
  }

  function drawByKey(event) {
    const way = ARROWS[event.nativeEvent.key];
    if (!way || disabled || countPoints(strokes) + 2 > MAX_SIGNATURE_POINTS) return;
    event.preventDefault();
    const { x, y } = strokes.at(-1)?.at(-1) ?? { x: WIDTH / 5, y: height / 2 };
    const to = {
      x: within(x + way[0] * KEY_STEP, WIDTH),
      y: within(y + way[1] * KEY_STEP, height),
    };
    if (to.x !== x || to.y !== y)
      onStroke([{ x, y }, to].map((point) => ({ ...point, t: serverNow() })));
  }

  return (
    <View
      {...ACCESS}
      accessible
      aria-label={label}
      aria-describedby={hintId}
      onLayout={({ nativeEvent }) => (scale.current = WIDTH / nativeEvent.layout.width)}
      onStartShouldSetResponder={disabled ? never : always}
      onResponderTerminationRequest={never}
      onResponderGrant={begin}
      onResponderMove={addPoint}
      onResponderRelease={end}
      onResponderTerminate={end}
      onKeyDown={drawByKey}
      style={[styles.pad, !disabled && styles.live]}
    >
      <View style={styles.ink}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${height}`}>
          {(wet ? [...strokes, wet.stroke] : strokes).flatMap(piecesOf)}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { position: "absolute", inset: 0, borderRadius: radii.panel, outlineOffset: -4 },
  live: { touchAction: "none", userSelect: "none", cursor: "pointer" },
  ink: { flex: 1, pointerEvents: "none" },
});
