use chrono::{Days, Months, NaiveDate};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{CalendarDate, InvalidValue};

const YEAR_LENGTH: usize = "YYYY".len();
const MONTH_LENGTH: usize = "YYYY-MM".len();

/// A date that keeps its precision: `YYYY`, `YYYY-MM` or `YYYY-MM-DD`.
#[derive(Clone, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(try_from = "String")]
#[sqlx(transparent)]
pub struct PartialDate(String);

impl PartialDate {
    pub fn as_str(&self) -> &str {
        &self.0
    }

    /// The day that this date means as a start.
    pub fn to_first_day(&self) -> NaiveDate {
        pad_to_first_day(&self.0)
            .parse()
            .expect("PartialDate is validated on construction")
    }

    /// The day that this date means as an end or an expiry.
    pub fn to_last_day(&self) -> NaiveDate {
        let first_day = self.to_first_day();
        match self.0.len() {
            YEAR_LENGTH => first_day + Months::new(12) - Days::new(1),
            MONTH_LENGTH => first_day + Months::new(1) - Days::new(1),
            _ => first_day,
        }
    }
}

impl TryFrom<String> for PartialDate {
    type Error = InvalidValue;

    fn try_from(text: String) -> Result<Self, InvalidValue> {
        CalendarDate::try_from(pad_to_first_day(&text))?;
        Ok(Self(text))
    }
}

fn pad_to_first_day(text: &str) -> String {
    match text.len() {
        YEAR_LENGTH => format!("{text}-01-01"),
        MONTH_LENGTH => format!("{text}-01"),
        _ => text.to_owned(),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_date(text: &str) -> Result<PartialDate, InvalidValue> {
        text.to_owned().try_into()
    }

    #[test]
    fn first_day_is_the_start_of_the_period() {
        for (text, expected) in [
            ("2024", "2024-01-01"),
            ("2024-02", "2024-02-01"),
            ("2024-02-10", "2024-02-10"),
        ] {
            assert_eq!(
                parse_date(text).unwrap().to_first_day().to_string(),
                expected
            );
        }
    }

    #[test]
    fn last_day_is_the_end_of_the_period() {
        for (text, expected) in [
            ("2024", "2024-12-31"),
            ("2024-02", "2024-02-29"),
            ("2024-02-10", "2024-02-10"),
        ] {
            assert_eq!(
                parse_date(text).unwrap().to_last_day().to_string(),
                expected
            );
        }
    }

    #[test]
    fn impossible_and_malformed_dates_are_rejected() {
        for text in [
            "2023-02-29",
            "2024-13",
            "2024-3",
            "2024-3-1",
            "0000",
            "24",
            "",
            "March",
        ] {
            assert!(parse_date(text).is_err(), "{text} was accepted");
        }
    }
}
