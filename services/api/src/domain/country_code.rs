use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::InvalidValue;

/// User-assigned in ISO 3166-1, but present in the country lists that users pick from.
const KOSOVO_CODE: &str = "XK";

/// An upper-case ISO 3166-1 alpha-2 code.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(try_from = "String")]
#[sqlx(transparent)]
pub struct CountryCode(String);

impl CountryCode {
    pub fn as_str(&self) -> &str {
        &self.0
    }

    pub fn get_english_name(&self) -> &'static str {
        isocountry::CountryCode::for_alpha2(&self.0).map_or("Kosovo", |country| country.name())
    }
}

impl TryFrom<String> for CountryCode {
    type Error = InvalidValue;

    fn try_from(text: String) -> Result<Self, InvalidValue> {
        let code = text.to_ascii_uppercase();
        if code == KOSOVO_CODE || isocountry::CountryCode::for_alpha2(&code).is_ok() {
            Ok(Self(code))
        } else {
            Err(InvalidValue("Choose a country from the list."))
        }
    }
}
