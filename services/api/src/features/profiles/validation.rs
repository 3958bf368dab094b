//! Custom `validator` functions for the profile's fields.

use std::{collections::HashSet, hash::Hash};

use validator::ValidationError;

use super::types::Language;
use crate::{domain::Category, http::create_validation_error};

const MAX_HOBBY_LENGTH: usize = 150;
const MIN_PHONE_DIGITS: usize = 5;

pub fn validate_categories(categories: &[Category]) -> Result<(), ValidationError> {
    require_distinct(categories.iter(), "Choose each category once.")
}

pub fn validate_languages(languages: &[Language]) -> Result<(), ValidationError> {
    require_distinct(
        languages
            .iter()
            .map(|language| language.name.to_lowercase()),
        "This language is already on your profile.",
    )
}

pub fn validate_hobbies(hobbies: &[String]) -> Result<(), ValidationError> {
    validate_hobby_lengths(hobbies)?;
    require_distinct(
        hobbies.iter().map(|hobby| hobby.to_lowercase()),
        "This hobby is already on your profile.",
    )
}

pub fn validate_hobby_lengths(hobbies: &[String]) -> Result<(), ValidationError> {
    let has_valid_length = |hobby: &String| (1..=MAX_HOBBY_LENGTH).contains(&hobby.chars().count());
    if !hobbies.iter().all(has_valid_length) {
        return Err(create_validation_error(format!(
            "Use 1 to {MAX_HOBBY_LENGTH} characters for each hobby."
        )));
    }
    Ok(())
}

/// Accepts any national format. An empty value removes the number.
pub fn validate_phone(phone: &str) -> Result<(), ValidationError> {
    let digit_count = phone
        .chars()
        .filter(|character| character.is_numeric())
        .count();
    if !phone.is_empty() && digit_count < MIN_PHONE_DIGITS {
        return Err(create_validation_error(
            "Enter a phone number, such as +44 7700 900123.",
        ));
    }
    Ok(())
}

fn require_distinct<Key: Eq + Hash>(
    mut keys: impl Iterator<Item = Key>,
    message: &'static str,
) -> Result<(), ValidationError> {
    let mut seen_keys = HashSet::new();
    if !keys.all(|key| seen_keys.insert(key)) {
        return Err(create_validation_error(message));
    }
    Ok(())
}
