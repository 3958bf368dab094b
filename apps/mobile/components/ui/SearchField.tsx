import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { createThemedStyles } from "../../theme/createThemedStyles";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Input, type InputProps } from "./Input";

type SearchFieldProps = Pick<
  InputProps,
  "autoFocus" | "onSubmitEditing" | "onFocus" | "onBlur" | "maxLength"
> & {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the field's accessibility label. */
  placeholder: string;
};

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Input
      {...props}
      role="searchbox"
      aria-label={props.placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      frameStyle={styles.frame}
      leading={<Icon icon={Search} size={18} color="secondary" />}
      trailing={
        props.value !== "" && (
          <IconButton
            icon={X}
            iconSize={18}
            color="secondary"
            label={t("common.clearSearch")}
            onPress={() => props.onChangeText("")}
          />
        )
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { minHeight: 46, backgroundColor: colors.card },
}));
