//! Converts `validator` errors to messages for the user.

use std::{borrow::Cow, collections::BTreeMap};

use heck::ToLowerCamelCase;
use serde_json::Value;
use validator::{ValidationError, ValidationErrors, ValidationErrorsKind};

use super::ApiError;

/// Creates the error that a `#[validate(custom(...))]` function returns.
pub fn create_validation_error(message: impl Into<Cow<'static, str>>) -> ValidationError {
    ValidationError::new("custom").with_message(message.into())
}

impl From<ValidationErrors> for ApiError {
    fn from(errors: ValidationErrors) -> Self {
        let mut fields = BTreeMap::new();
        collect_field_messages(&errors, "", &mut fields);
        Self::invalid_fields(fields)
    }
}

fn collect_field_messages(
    errors: &ValidationErrors,
    path_prefix: &str,
    fields: &mut BTreeMap<String, String>,
) {
    for (field_name, kind) in errors.errors() {
        let path = format!("{path_prefix}{}", field_name.to_lower_camel_case());
        match kind {
            ValidationErrorsKind::Field(field_errors) => {
                fields.extend(
                    field_errors
                        .first()
                        .map(|error| (path, describe_error(error))),
                );
            }
            ValidationErrorsKind::Struct(nested_errors) => {
                collect_field_messages(nested_errors, &format!("{path}."), fields);
            }
            ValidationErrorsKind::List(items) => {
                for (index, item_errors) in items {
                    collect_field_messages(item_errors, &format!("{path}.{index}."), fields);
                }
            }
        }
    }
}

fn describe_error(error: &ValidationError) -> String {
    if let Some(message) = &error.message {
        return message.to_string();
    }
    let min = error.params.get("min").and_then(Value::as_f64);
    let max = error.params.get("max").and_then(Value::as_f64);
    let describe_bound = |actual: f64| match (min, max) {
        (Some(min), _) if actual < min => Some(format!("at least {min}")),
        (_, Some(max)) => Some(format!("at most {max}")),
        _ => None,
    };
    let message = match error.params.get("value") {
        Some(Value::String(text)) if text.is_empty() => Some("Fill in this field.".to_owned()),
        Some(Value::String(text)) => describe_bound(text.chars().count() as f64)
            .map(|bound| format!("Use {bound} characters.")),
        Some(Value::Array(items)) => {
            describe_bound(items.len() as f64).map(|bound| format!("Choose {bound}."))
        }
        Some(Value::Number(number)) => number
            .as_f64()
            .and_then(describe_bound)
            .map(|bound| format!("Enter {bound}.")),
        _ => None,
    };
    message.unwrap_or_else(|| "Check this value.".to_owned())
}
