import { Switch } from "react-native";
import { colors } from "../theme";
import Row from "./Row";

export default function SwitchRow({ value, onChange, disabled, ...row }) {
  const toggle = (
    <Switch
      accessibilityLabel={row.title}
      value={value}
      disabled={disabled}
      onValueChange={onChange}
      trackColor={{ false: colors.disabled, true: colors.disc }}
      thumbColor={value ? colors.primary : colors.fieldEdge}
      activeThumbColor={colors.primary}
      hitSlop={12}
    />
  );
  return <Row {...row} trailing={toggle} />;
}
