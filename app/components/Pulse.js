import { useEffect, useState } from "react";
import { Animated, Platform } from "react-native";
import { motion } from "../constants/theme";
import useReducedMotion from "../hooks/device/useReducedMotion";

/** A view that fades in and out, or rests when the user asks for less motion. */
export default function Pulse({ active = true, style, ...props }) {
  const [opacity] = useState(() => new Animated.Value(1));
  const moving = !useReducedMotion() && active;

  useEffect(() => {
    if (!moving) return undefined;
    const fade = (toValue) =>
      Animated.timing(opacity, {
        toValue,
        duration: motion.pulseMs,
        useNativeDriver: Platform.OS !== "web",
        isInteraction: false,
      });
    const loop = Animated.loop(Animated.sequence([fade(0.45), fade(1)]));
    loop.start();
    return () => loop.stop();
  }, [moving, opacity]);

  return <Animated.View style={[style, moving && { opacity }]} {...props} />;
}
