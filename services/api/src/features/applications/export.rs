//! The applicants of a job as a CSV file for a spreadsheet.

use std::collections::HashMap;

use chrono::{DateTime, NaiveDate, Utc};
use uuid::Uuid;

use super::{applicant_types::MatchedApplication, requirement_set::RequirementSet};
use crate::{
    config::Config,
    domain::{CountryCode, MemberSummary},
    features::jobs::ApplicationStatus,
};

/// Without it, Excel reads the file in the system's legacy encoding and corrupts accents.
const BYTE_ORDER_MARK: &str = "\u{FEFF}";
const FORMULA_PREFIXES: [char; 10] = ['=', '+', '-', '@', '＝', '＋', '－', '＠', '\t', '\r'];
const APPLICANT_COLUMNS: [&str; 12] = [
    "Name",
    "Headline",
    "Status",
    "Applied on",
    "Email",
    "Phone",
    "City",
    "Country",
    "Available from",
    "Cover note",
    "Private notes",
    "Link",
];

pub struct ExportRow {
    pub application_id: Uuid,
    pub applicant: MemberSummary,
    pub status: ApplicationStatus,
    pub is_withdrawn: bool,
    pub is_shared: bool,
    pub created_at: DateTime<Utc>,
    pub cover_note: String,
    pub email: String,
    pub phone: Option<String>,
    pub city: Option<String>,
    pub country: CountryCode,
    pub available_from: Option<NaiveDate>,
    pub notes: Vec<String>,
}

/// Writes the rows of `matched_applications`, in their order. Each has `APPLICANT_COLUMNS`, the held
/// count, and Yes or No for each requirement.
pub fn write_csv(
    config: &Config,
    requirement_names: &[String],
    matched_applications: &[MatchedApplication],
    rows: Vec<ExportRow>,
) -> anyhow::Result<Vec<u8>> {
    let mut rows_by_id: HashMap<Uuid, ExportRow> = rows
        .into_iter()
        .map(|row| (row.application_id, row))
        .collect();
    let mut columns = APPLICANT_COLUMNS.to_vec();
    columns.push("Certificates held");
    columns.extend(requirement_names.iter().map(String::as_str));

    let mut writer = csv::WriterBuilder::new()
        .terminator(csv::Terminator::CRLF)
        // A spreadsheet that also splits at semicolons leaves quoted text in one cell.
        .quote_style(csv::QuoteStyle::NonNumeric)
        .from_writer(Vec::from(BYTE_ORDER_MARK));
    writer.write_record(&columns)?;
    for application in matched_applications {
        // An application can be deleted between the two queries.
        let Some(row) = rows_by_id.remove(&application.id) else {
            continue;
        };
        let is_shared = row.is_shared;
        let mut cells = Vec::from(format_applicant_cells(config, row).map(escape_text));
        if is_shared {
            cells.extend(format_match_cells(
                application.held_requirements,
                requirement_names.len(),
            ));
        }
        cells.resize(columns.len(), String::new());
        writer.write_record(&cells)?;
    }
    Ok(writer.into_inner()?)
}

fn format_applicant_cells(config: &Config, row: ExportRow) -> [String; APPLICANT_COLUMNS.len()] {
    let status = format_status(&row).to_owned();
    let (email, phone, cover_note) = if row.is_shared {
        (row.email, row.phone.unwrap_or_default(), row.cover_note)
    } else {
        Default::default()
    };
    [
        row.applicant.name,
        row.applicant.headline,
        status,
        row.created_at.date_naive().to_string(),
        email,
        phone,
        row.city.unwrap_or_default(),
        row.country.get_english_name().to_owned(),
        row.available_from
            .map_or(String::new(), |day| day.to_string()),
        cover_note,
        row.notes.join("\n"),
        config.build_app_link(&format!("/applications/{}", row.application_id)),
    ]
}

fn format_match_cells(held_requirements: RequirementSet, requirement_count: usize) -> Vec<String> {
    let mut cells = vec![held_requirements.count_requirements().to_string()];
    for index in 0..requirement_count {
        let is_held = held_requirements.contains(index);
        cells.push(if is_held { "Yes" } else { "No" }.to_owned());
    }
    cells
}

fn format_status(row: &ExportRow) -> &'static str {
    match row.status {
        _ if row.is_withdrawn => "Withdrawn",
        ApplicationStatus::Submitted => "Submitted",
        ApplicationStatus::Reviewed => "Reviewed",
        ApplicationStatus::Shortlisted => "Shortlisted",
        ApplicationStatus::Rejected => "Rejected",
        ApplicationStatus::Hired => "Hired",
    }
}

/// Prefixes an apostrophe to text that a spreadsheet would run as a formula, or would read as a
/// number and strip of its leading zero.
fn escape_text(text: String) -> String {
    let is_number = !text.is_empty() && text.bytes().all(|byte| byte.is_ascii_digit());
    if is_number || text.starts_with(FORMULA_PREFIXES) {
        format!("'{text}")
    } else {
        text
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn escape_text_prefixes_a_formula() {
        for text in ["=1+1", "+44 7700 900123", "-2", "@SUM(A1)", "＝1+1"] {
            assert_eq!(escape_text(text.to_owned()), format!("'{text}"));
        }
    }

    #[test]
    fn escape_text_keeps_the_leading_zero_of_a_phone_number() {
        assert_eq!(escape_text("07700900123".to_owned()), "'07700900123");
    }

    #[test]
    fn escape_text_leaves_other_text_unchanged() {
        for text in ["", "Søren Müller", "2027-04-12", "a=b"] {
            assert_eq!(escape_text(text.to_owned()), text);
        }
    }
}
