use chrono::{DateTime, NaiveDate, Utc};

use super::{
    content::{JobContent, UpdateJobRequest},
    terms::JobStatus,
    types::Job,
};
use crate::http::{ApiError, ApiResult};

/// Checks the rules that involve several fields. A new job's `current_status` is `Draft`.
pub fn check_content(
    content: &JobContent,
    current_status: JobStatus,
    today: NaiveDate,
) -> ApiResult<()> {
    check_status_change(current_status, content.status)?;
    if content.status != JobStatus::Draft && content.description.is_empty() {
        return Err(ApiError::invalid_field(
            "description",
            "Describe the role before you publish it.",
        ));
    }
    if content.status == JobStatus::Open && content.closing_date.is_some_and(|date| date.0 < today)
    {
        return Err(ApiError::invalid_field(
            "closingDate",
            "The closing date has passed. Choose a later one, or remove it.",
        ));
    }
    if let Some(pay) = &content.pay
        && pay.max_amount < pay.min_amount
    {
        return Err(ApiError::invalid_field(
            "pay.maxAmount",
            "The highest pay cannot be below the lowest.",
        ));
    }
    Ok(())
}

fn check_status_change(current_status: JobStatus, new_status: JobStatus) -> ApiResult<()> {
    match (current_status, new_status) {
        (JobStatus::Draft, JobStatus::Closed) => Err(ApiError::conflict(
            "This job has not been published, so it cannot be closed.",
        )),
        (JobStatus::Open | JobStatus::Closed, JobStatus::Draft) => Err(ApiError::conflict(
            "A published job cannot become a draft again. Close it instead.",
        )),
        _ => Ok(()),
    }
}

pub fn check_sponsorship_end(
    sponsored_until: DateTime<Utc>,
    plan_expires_at: DateTime<Utc>,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    if sponsored_until <= now {
        return Err(ApiError::invalid_field(
            "sponsoredUntil",
            "Choose a date in the future.",
        ));
    }
    if sponsored_until > plan_expires_at {
        let message = format!(
            "Sponsorship must end by {}, when your Premium plan expires.",
            plan_expires_at.format("%-d %b %Y")
        );
        return Err(ApiError::invalid_field("sponsoredUntil", message));
    }
    Ok(())
}

/// Returns a draft with the content of `job`, without the dates that have passed.
pub fn copy_as_draft(job: Job, today: NaiveDate) -> JobContent {
    let changes = UpdateJobRequest {
        status: Some(JobStatus::Draft),
        start_date: Some(job.start_date.filter(|date| date.0 >= today)),
        closing_date: Some(job.closing_date.filter(|date| date.0 >= today)),
        ..UpdateJobRequest::default()
    };
    changes.apply_to(job)
}

#[cfg(test)]
mod tests {
    use chrono::TimeDelta;

    use super::*;

    const NOW: DateTime<Utc> = DateTime::UNIX_EPOCH;

    #[test]
    fn sponsorship_can_end_exactly_when_the_plan_expires() {
        let plan_expires_at = NOW + TimeDelta::days(30);
        assert!(check_sponsorship_end(plan_expires_at, plan_expires_at, NOW).is_ok());
    }

    #[test]
    fn sponsorship_cannot_end_after_the_plan_expires() {
        let plan_expires_at = NOW + TimeDelta::days(30);
        let sponsored_until = plan_expires_at + TimeDelta::microseconds(1);
        assert!(check_sponsorship_end(sponsored_until, plan_expires_at, NOW).is_err());
    }

    #[test]
    fn sponsorship_must_end_in_the_future() {
        assert!(check_sponsorship_end(NOW, NOW + TimeDelta::days(30), NOW).is_err());
    }

    #[test]
    fn every_status_can_stay_unchanged() {
        for status in [JobStatus::Draft, JobStatus::Open, JobStatus::Closed] {
            assert!(check_status_change(status, status).is_ok());
        }
    }
}
