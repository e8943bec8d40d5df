import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "../theme";
import PullToRefresh from "./PullToRefresh";

/** Scrolling content over a `footer` of buttons that stays above the keyboard and the home bar. */
export default function PageBody({
  scrolls = true,
  onRefresh,
  footer,
  style,
  scrollRef,
  children,
}) {
  const { bottom } = useSafeAreaInsets();
  const clearOfHomeBar = { paddingBottom: bottom + space.gutter };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {scrolls ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && clearOfHomeBar, style]}
          refreshControl={onRefresh ? <PullToRefresh onRefresh={onRefresh} /> : undefined}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <View style={[styles.footer, clearOfHomeBar]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: space.gutter,
    paddingHorizontal: space.gutter,
    paddingTop: space.tight,
    paddingBottom: space.gap,
  },
  footer: { gap: space.medium, paddingHorizontal: space.gutter, paddingTop: space.small },
});
