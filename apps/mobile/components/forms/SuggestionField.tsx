import { type ReactElement, useEffect, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";

import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { Column } from "../ui/Stack";
import { TextField, type TextFieldProps } from "./TextField";

const MAX_VISIBLE_SUGGESTIONS = 5;

type Suggestion = { label: string; description?: string };

type SuggestionFieldProps<Values extends FieldValues, Output, Entry> = TextFieldProps<
  Values,
  Output
> & {
  /** The matches for the field's current text. Choosing one writes its `label` to the field. */
  suggestions: readonly Entry[];
  onSelectSuggestion?: (suggestion: Entry) => void;
};

/** Free text that offers matches while the member types. */
export function SuggestionField<Values extends FieldValues, Output, Entry extends Suggestion>({
  suggestions,
  onSelectSuggestion,
  onChangeText,
  onBlur,
  ...fieldProps
}: SuggestionFieldProps<Values, Output, Entry>): ReactElement {
  const {
    field,
    formState: { submitCount },
  } = useController({ control: fieldProps.control, name: fieldProps.name });
  // Not tied to focus: in a browser the input blurs before the press on a suggestion arrives.
  const [isListOpen, setIsListOpen] = useState(false);

  useEffect(() => setIsListOpen(false), [submitCount]);

  function selectSuggestion(suggestion: Entry): void {
    setIsListOpen(false);
    field.onChange(suggestion.label);
    onSelectSuggestion?.(suggestion);
  }

  return (
    <Column gap="xs">
      <TextField
        autoCorrect={false}
        {...fieldProps}
        onChangeText={(text) => {
          setIsListOpen(text.trim() !== "");
          onChangeText?.(text);
        }}
        onBlur={(event) => {
          // Suggestions that arrive later would move the field that the member has gone to.
          if (suggestions.length === 0) setIsListOpen(false);
          onBlur?.(event);
        }}
      />
      {isListOpen && suggestions.length > 0 && (
        <RowGroup>
          {suggestions.slice(0, MAX_VISIBLE_SUGGESTIONS).map((suggestion) => (
            <ListRow
              key={suggestion.label}
              title={suggestion.label}
              subtitle={suggestion.description}
              numberOfLines={2}
              hasChevron={false}
              onPress={() => selectSuggestion(suggestion)}
            />
          ))}
        </RowGroup>
      )}
    </Column>
  );
}
