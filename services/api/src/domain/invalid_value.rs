const PREFIX: &str = "invalid field value: ";

/// A deserialization failure that a user can correct, holding the text to show on the field.
#[derive(Debug, PartialEq, thiserror::Error)]
#[error("{PREFIX}{0}")]
pub struct InvalidValue(pub &'static str);

impl InvalidValue {
    /// Recovers the user's text from a serde error, which retains only the formatted message.
    pub fn extract_message(serde_message: &str) -> Option<&str> {
        serde_message.strip_prefix(PREFIX)
    }
}
