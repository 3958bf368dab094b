use std::ops::RangeInclusive;

use chrono::{Datelike, NaiveDate};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::InvalidValue;

const SUPPORTED_YEARS: RangeInclusive<i32> = 1900..=2199;

/// A day without a time zone: `YYYY-MM-DD`.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(try_from = "String")]
#[sqlx(transparent)]
pub struct CalendarDate(pub NaiveDate);

impl TryFrom<String> for CalendarDate {
    type Error = InvalidValue;

    fn try_from(text: String) -> Result<Self, InvalidValue> {
        // The comparison rejects the unpadded and signed forms that chrono also parses.
        let date = text
            .parse::<NaiveDate>()
            .ok()
            .filter(|date| date.to_string() == text)
            .ok_or(InvalidValue(
                "Enter a date that exists, such as 2024-03-31.",
            ))?;
        if !SUPPORTED_YEARS.contains(&date.year()) {
            return Err(InvalidValue("Enter a year from 1900 to 2199."));
        }
        Ok(Self(date))
    }
}
