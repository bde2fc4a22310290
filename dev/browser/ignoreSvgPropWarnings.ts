const WARNING_PATTERN =
  /^(Unknown event handler property|Received `%s` for a non-boolean attribute)/;
const NATIVE_PROP_PATTERN = /^(accessible|onStartShouldSetResponder|onResponder\w+)$/;

/**
 * react-native-body-highlighter sets `onPress` and `accessible` on its SVG elements. In a browser,
 * react-native-svg forwards them to the DOM, where React's development build reports and drops them.
 */
export function ignoreSvgPropWarnings(): void {
  const logError = console.error;
  console.error = (format: unknown, ...values: unknown[]) => {
    const isSvgPropWarning =
      typeof format === 'string' &&
      WARNING_PATTERN.test(format) &&
      values.some((value) => typeof value === 'string' && NATIVE_PROP_PATTERN.test(value));
    if (!isSvgPropWarning) logError(format, ...values);
  };
}
