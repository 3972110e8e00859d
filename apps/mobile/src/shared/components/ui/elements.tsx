import type { JSXElementConstructor } from "react";
import { Pressable, Text, View } from "react-native";

import type { BoxProps, PressProps, WordsProps } from "./element-props";

export const Box: JSXElementConstructor<BoxProps> = View;
export const Words: JSXElementConstructor<WordsProps> = Text;
export const Press: JSXElementConstructor<PressProps> = Pressable;
