use chrono::{DateTime, Months, TimeDelta, Utc};

use super::types::{PlanOrderStatus, PlanPrice};
use crate::{
    config::BillingConfig,
    http::{ApiError, ApiResult},
};

/// An invoice takes days to pay, so the first reminder comes early.
pub const FIRST_REMINDER_DAYS: i32 = 14;
const FINAL_REMINDER_DAYS: i32 = 3;

pub fn list_prices(billing: &BillingConfig) -> Vec<PlanPrice> {
    [(1, billing.monthly_price), (12, billing.annual_price)]
        .map(|(term_months, amount)| PlanPrice {
            term_months,
            amount: amount.cast_signed(),
            currency: billing.currency.clone(),
        })
        .into()
}

pub fn get_price(billing: &BillingConfig, term_months: i32) -> ApiResult<PlanPrice> {
    list_prices(billing)
        .into_iter()
        .find(|price| price.term_months == term_months)
        .ok_or_else(|| ApiError::invalid_field("termMonths", "Choose 1 or 12 months."))
}

/// Returns whether moving an order to `target` changes it. Only a pending order can change, and a
/// repeat of the same change is not an error.
pub fn check_transition(current: PlanOrderStatus, target: PlanOrderStatus) -> ApiResult<bool> {
    let message = match current {
        _ if current == target => return Ok(false),
        PlanOrderStatus::Pending => return Ok(true),
        PlanOrderStatus::Confirmed => "The payment for this order is already confirmed.",
        PlanOrderStatus::Rejected => "This order was declined.",
        PlanOrderStatus::Cancelled => "The company has cancelled this order.",
    };
    Err(ApiError::conflict(message))
}

/// The new term starts when the current plan expires, or at `now` if there is no active plan.
pub fn calculate_plan_expiry(
    current_expiry: Option<DateTime<Utc>>,
    term_months: i32,
    now: DateTime<Utc>,
) -> DateTime<Utc> {
    current_expiry.unwrap_or(now).max(now) + Months::new(term_months.unsigned_abs())
}

/// Returns the threshold of the latest reminder that is due for a plan that expires soon.
pub fn select_reminder_threshold(remaining_time: TimeDelta) -> i32 {
    if remaining_time <= TimeDelta::days(FINAL_REMINDER_DAYS.into()) {
        FINAL_REMINDER_DAYS
    } else {
        FIRST_REMINDER_DAYS
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_day(day: &str) -> DateTime<Utc> {
        format!("{day}T09:00:00Z").parse().unwrap()
    }

    #[test]
    fn renewal_of_an_active_plan_starts_at_its_expiry() {
        let expiry =
            calculate_plan_expiry(Some(parse_day("2027-03-10")), 12, parse_day("2027-03-01"));

        assert_eq!(expiry, parse_day("2028-03-10"));
    }

    #[test]
    fn renewal_of_an_expired_plan_starts_now() {
        let expiry =
            calculate_plan_expiry(Some(parse_day("2026-11-10")), 1, parse_day("2027-03-01"));

        assert_eq!(expiry, parse_day("2027-04-01"));
    }

    #[test]
    fn term_that_starts_on_the_31st_ends_on_the_last_day_of_a_shorter_month() {
        let expiry = calculate_plan_expiry(None, 1, parse_day("2027-01-31"));

        assert_eq!(expiry, parse_day("2027-02-28"));
    }
}
