import { AppText, type AppTextProps } from '../../components/AppText';

/** Large digits whose box is trimmed to 0.9 em. A smaller line height would clip them on iOS. */
export function Numeral({ size, style, ...textProps }: AppTextProps & { size: number }) {
  return (
    <AppText
      variant="display"
      size={size}
      maxScale={1}
      style={[{ marginTop: -0.08 * size, marginBottom: -0.22 * size }, style]}
      {...textProps}
    />
  );
}
