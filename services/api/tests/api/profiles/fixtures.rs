use serde_json::{Value, json};

use crate::support::*;

pub const SECTION_NAMES: [&str; 5] = [
    "experiences",
    "educations",
    "certifications",
    "trainings",
    "competencies",
];

/// Returns a valid entry of `section_name`, with `overrides` in place of the default fields.
pub fn build_entry(section_name: &str, overrides: Value) -> Value {
    let defaults = match section_name {
        "experiences" => {
            json!({ "title": "Technician", "employer": "Brent Marine", "startDate": "2018-03" })
        }
        "educations" => {
            json!({ "school": "Granite City College", "degree": "HND", "startDate": "2012" })
        }
        "certifications" => {
            json!({ "name": "BOSIET", "issuer": "OPITO", "issueDate": "2020-08-14" })
        }
        "trainings" => {
            json!({ "name": "Confined space", "provider": "Brent Marine", "date": "2021" })
        }
        "competencies" => json!({ "name": "SCADA", "level": 3 }),
        _ => panic!("section_name must be one of {SECTION_NAMES:?}, got {section_name}"),
    };
    merge_json(defaults, overrides)
}

pub async fn post_entry(owner: &ApiClient, section_name: &str, overrides: Value) -> ApiResponse {
    owner
        .post(
            format!("/me/{section_name}"),
            build_entry(section_name, overrides),
        )
        .await
}

pub async fn create_entry(owner: &ApiClient, section_name: &str, overrides: Value) -> Value {
    post_entry(owner, section_name, overrides)
        .await
        .expect_success()
}

pub fn get_entry_path(section_name: &str, entry: &Value) -> String {
    format!("/me/{section_name}/{}", entry.get_str("id"))
}

pub async fn get_profile(viewer: &ApiClient, owner: &SignedInMember) -> Value {
    viewer
        .get(format!("/profiles/{}", owner.id))
        .await
        .expect_success()
}

pub async fn get_own_profile(owner: &SignedInMember) -> Value {
    get_profile(owner, owner).await
}

/// Returns the string field `field_name` of each element of the array `entries`.
pub fn collect_entry_field<'a>(entries: &'a Value, field_name: &str) -> Vec<&'a str> {
    let entries = entries.as_array().unwrap();
    entries
        .iter()
        .map(|entry| entry.get_str(field_name))
        .collect()
}

/// Asserts that `actual` has every field of the object `expected`.
#[track_caller]
pub fn assert_has_fields(actual: &Value, expected: Value) {
    assert_eq!(actual, &merge_json(actual.clone(), expected));
}
