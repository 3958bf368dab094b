use std::cmp::Reverse;

use chrono::NaiveDate;

use super::types::{CompletenessCriterion, Profile};
use crate::{
    domain::PartialDate,
    http::{ApiError, ApiResult},
};

const MAX_SECTION_ENTRIES: usize = 200;
const MIN_COMPETENCY_COUNT: usize = 3;
/// Includes country and categories, which every profile has.
const CRITERION_COUNT: i32 = 11;
const POINTS_PER_CRITERION: i32 = 10;
const MAX_COMPLETENESS: i32 = 100;

#[derive(Debug)]
pub struct FieldError {
    pub field_name: &'static str,
    pub message: &'static str,
}

pub const END_BEFORE_START: FieldError = FieldError {
    field_name: "endDate",
    message: "The end date cannot be before the start date.",
};

/// Returns `error` if the last day of `end` precedes the first day of `start`.
pub fn check_date_order(
    start: &Option<PartialDate>,
    end: &Option<PartialDate>,
    error: FieldError,
) -> Result<(), FieldError> {
    match (start, end) {
        (Some(start), Some(end)) if end.to_last_day() < start.to_first_day() => Err(error),
        _ => Ok(()),
    }
}

pub fn check_entry_count(section_name: &str, entry_count: usize) -> ApiResult<()> {
    if entry_count > MAX_SECTION_ENTRIES {
        return Err(ApiError::invalid_field(
            section_name,
            format!("A profile holds at most {MAX_SECTION_ENTRIES} {section_name}."),
        ));
    }
    Ok(())
}

/// Lists the unmet criteria, starting with the one that matters most to an employer.
pub fn list_missing_criteria(profile: &Profile) -> Vec<CompletenessCriterion> {
    use CompletenessCriterion::*;
    [
        (Experience, profile.experiences.is_empty()),
        (
            CertificationOrTraining,
            profile.certifications.is_empty() && profile.trainings.is_empty(),
        ),
        (Headline, profile.headline.is_empty()),
        (
            Competencies,
            profile.competencies.len() < MIN_COMPETENCY_COUNT,
        ),
        (Education, profile.educations.is_empty()),
        (Photo, profile.photo_url.is_none()),
        (Language, profile.languages.is_empty()),
        (CareerGoals, profile.career_goals.is_empty()),
        (Hobbies, profile.hobbies.is_empty()),
    ]
    .into_iter()
    .filter_map(|(criterion, is_missing)| is_missing.then_some(criterion))
    .collect()
}

pub fn calculate_completeness(missing_criteria: &[CompletenessCriterion]) -> i32 {
    let met_count = CRITERION_COUNT - missing_criteria.len() as i32;
    (met_count * POINTS_PER_CRITERION).min(MAX_COMPLETENESS)
}

/// Puts the newest entry, or the strongest competency, first. The id keeps undated entries in the
/// order of their import.
pub fn sort_sections(profile: &mut Profile) {
    profile
        .experiences
        .sort_by_cached_key(|entry| (get_period_key(&entry.start_date, &entry.end_date), entry.id));
    profile
        .educations
        .sort_by_cached_key(|entry| (get_period_key(&entry.start_date, &entry.end_date), entry.id));
    profile
        .certifications
        .sort_by_cached_key(|entry| (get_period_key(&None, &entry.issue_date), entry.id));
    profile
        .trainings
        .sort_by_cached_key(|entry| (get_period_key(&None, &entry.date), entry.id));
    profile
        .competencies
        .sort_by_cached_key(|entry| (Reverse(entry.level), entry.name.to_lowercase()));
}

/// Orders current periods first, then by end and start, with undated ones last.
fn get_period_key(
    start: &Option<PartialDate>,
    end: &Option<PartialDate>,
) -> Reverse<(Option<NaiveDate>, Option<NaiveDate>)> {
    let first_day = start.as_ref().map(PartialDate::to_first_day);
    let last_day = end.as_ref().map(PartialDate::to_last_day);
    Reverse((last_day.or(first_day.and(Some(NaiveDate::MAX))), first_day))
}

/// Returns the imported entries that repeat neither a stored entry nor an earlier imported one.
pub fn select_new_entries<Entry: Clone>(
    section_name: &str,
    stored_entries: &[Entry],
    imported_entries: &[Entry],
    is_duplicate: impl Fn(&Entry, &Entry) -> bool,
) -> ApiResult<Vec<Entry>> {
    let mut new_entries: Vec<Entry> = Vec::new();
    for imported in imported_entries {
        let mut known_entries = stored_entries.iter().chain(&new_entries);
        if !known_entries.any(|known| is_duplicate(imported, known)) {
            new_entries.push(imported.clone());
        }
    }
    check_entry_count(section_name, stored_entries.len() + new_entries.len())?;
    Ok(new_entries)
}

/// Ignores case and spacing. Text that the import lacks matches anything, so an entry that its
/// owner completed after importing it is not imported again.
pub fn matches_text(imported: &str, stored: &str) -> bool {
    imported.is_empty() || fold_text(imported).eq(fold_text(stored))
}

/// Compares at the coarser of the two precisions. A date that the import lacks matches anything.
pub fn matches_date(imported: &Option<PartialDate>, stored: &Option<PartialDate>) -> bool {
    match (imported, stored) {
        (None, _) => true,
        (Some(_), None) => false,
        (Some(imported), Some(stored)) => {
            let (imported, stored) = (imported.as_str(), stored.as_str());
            imported.starts_with(stored) || stored.starts_with(imported)
        }
    }
}

fn fold_text(text: &str) -> impl Iterator<Item = char> {
    text.chars()
        .filter(|character| !character.is_whitespace())
        .flat_map(char::to_lowercase)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_date(text: &str) -> Option<PartialDate> {
        Some(text.to_owned().try_into().unwrap())
    }

    #[test]
    fn end_is_valid_when_its_period_reaches_the_start() {
        for (start, end) in [
            ("2020-05", "2020-05"),
            ("2020-12", "2020"),
            ("2020", "2020-01-01"),
        ] {
            let result = check_date_order(&parse_date(start), &parse_date(end), END_BEFORE_START);
            assert!(result.is_ok(), "{start} to {end} was refused");
        }
    }

    #[test]
    fn end_is_invalid_when_its_period_precedes_the_start() {
        for (start, end) in [
            ("2020-05-02", "2020-05-01"),
            ("2020-01", "2019"),
            ("2020", "2019-12"),
        ] {
            let result = check_date_order(&parse_date(start), &parse_date(end), END_BEFORE_START);
            assert!(result.is_err(), "{start} to {end} was accepted");
        }
    }

    #[test]
    fn dates_match_at_the_coarser_precision() {
        assert!(matches_date(
            &parse_date("2019-03-01"),
            &parse_date("2019-03")
        ));
        assert!(matches_date(&parse_date("2019"), &parse_date("2019-03")));
        assert!(!matches_date(
            &parse_date("2019-09"),
            &parse_date("2019-03")
        ));
    }

    #[test]
    fn text_matches_regardless_of_case_and_spacing() {
        assert!(matches_text("ØRSTED  Wind", "Ørsted wind"));
        assert!(!matches_text("C", "C++"));
    }
}
