import medium from "@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf";
import semiBold from "@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf";
import bold from "@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf";
import extraBold from "@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf";

export const FONT_FILES = {
  "Inter-Medium": medium,
  "Inter-SemiBold": semiBold,
  "Inter-Bold": bold,
  "Inter-ExtraBold": extraBold,
};

export type FontFamily = keyof typeof FONT_FILES;
