import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ReactElement, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { IconButton } from "../ui/IconButton";
import { TextField, type TextFieldProps } from "./TextField";

/** Pass `autoComplete="new-password"` where the member chooses a password. */
export function PasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          iconSize={20}
          color="secondary"
          label={t(isVisible ? "forms.hidePassword" : "forms.showPassword")}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
