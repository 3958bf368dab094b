use serde::{Deserialize, Serialize};
use url::Url;
use utoipa::ToSchema;

use crate::domain::InvalidValue;

const MAX_WEBSITE_LENGTH: usize = 300;

/// An HTTP or HTTPS address. Input without a scheme gets `https://`.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(try_from = "String")]
#[sqlx(transparent)]
pub struct WebsiteUrl(String);

impl TryFrom<String> for WebsiteUrl {
    type Error = InvalidValue;

    fn try_from(text: String) -> Result<Self, InvalidValue> {
        let scheme = if text.contains("://") { "" } else { "https://" };
        let url = Url::parse(&format!("{scheme}{text}"))
            .ok()
            .filter(is_website)
            .ok_or(InvalidValue("Enter a web address, such as example.com."))?;
        if url.as_str().len() > MAX_WEBSITE_LENGTH {
            return Err(InvalidValue("Use at most 300 characters."));
        }
        Ok(Self(url.into()))
    }
}

/// Credentials are refused, because `https://known.example@other.example` opens the second host.
fn is_website(url: &Url) -> bool {
    matches!(url.scheme(), "http" | "https")
        && url.domain().is_some_and(|domain| domain.contains('.'))
        && !url.authority().contains('@')
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn website_without_a_scheme_gets_https() {
        let website = WebsiteUrl::try_from("WWW.Nordhav.example/jobs".to_owned()).unwrap();

        assert_eq!(website.0, "https://www.nordhav.example/jobs");
    }

    #[test]
    fn website_refuses_text_that_is_no_web_address() {
        for text in [
            "",
            "nordhav",
            "javascript:alert(1)",
            "ftp://nordhav.example",
            "jobs@nordhav.example",
            "https://nordhav.example@other.example",
        ] {
            let website = WebsiteUrl::try_from(text.to_owned());
            assert!(website.is_err(), "{text} was accepted");
        }
    }
}
