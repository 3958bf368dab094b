use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::domain::InvalidValue;

/// `#RRGGBB`. Input may omit the `#`, or have three digits.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(try_from = "String")]
#[sqlx(transparent)]
pub struct BrandColor(String);

impl TryFrom<String> for BrandColor {
    type Error = InvalidValue;

    fn try_from(text: String) -> Result<Self, InvalidValue> {
        let digits = text.strip_prefix('#').unwrap_or(&text);
        let is_hexadecimal = digits.chars().all(|digit| digit.is_ascii_hexdigit());
        let six_digits: String = match digits.len() {
            3 if is_hexadecimal => digits.chars().flat_map(|digit| [digit, digit]).collect(),
            6 if is_hexadecimal => digits.to_owned(),
            _ => return Err(InvalidValue("Enter a colour code, such as #0E7490.")),
        };
        Ok(Self(format!("#{six_digits}")))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn brand_color_becomes_six_digits_after_a_hash() {
        for (text, expected) in [("0E7490", "#0E7490"), ("#fa0", "#ffaa00")] {
            assert_eq!(BrandColor::try_from(text.to_owned()).unwrap().0, expected);
        }
    }

    #[test]
    fn brand_color_refuses_text_that_is_no_hexadecimal_color() {
        for text in ["", "red", "#12345", "#0E749080", "#GGGGGG"] {
            let color = BrandColor::try_from(text.to_owned());
            assert!(color.is_err(), "{text} was accepted");
        }
    }
}
