@font-face {
  font-family: Inter-Regular;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}
@font-face {
  font-family: BarlowCondensed-SemiBold;
  src: url('@expo-google-fonts/barlow-condensed/600SemiBold/BarlowCondensed_600SemiBold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

* {
  scrollbar-width: none;
}
html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  flex-direction: column;
  text-rendering: geometricPrecision;
}

/* react-native-web ignores thumbColor while a Switch is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

/* The stack hides a covered screen with display: none. Its list would then mount every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
