//! Merges entries from another source into a profile.

use actix_web::{HttpResponse, post, web};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::{
    queries, rules,
    sections::{
        SectionEntry, competencies::CompetencyContent, educations::EducationContent,
        experiences::ExperienceContent, trainings::TrainingContent,
    },
    types::{Language, Profile, UpdateProfileRequest},
    validation,
};
use crate::{
    features::certifications::CertificationContent,
    http::{ApiError, ApiResult, Member, ValidJson},
    state::AppState,
};

#[derive(Default, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProfileImport {
    #[validate(length(max = 150))]
    #[schema(max_length = 150)]
    name: Option<String>,
    #[validate(length(max = 120))]
    #[schema(max_length = 120)]
    headline: Option<String>,
    #[validate(length(max = 1000))]
    #[schema(max_length = 1000)]
    career_goals: Option<String>,
    /// Whether `name`, `headline` and `careerGoals` replace existing text. By default each only
    /// fills an empty field.
    #[serde(default)]
    replace_text: bool,
    #[serde(default)]
    #[validate(length(max = 200), nested)]
    experiences: Vec<ExperienceContent>,
    #[serde(default)]
    #[validate(length(max = 200), nested)]
    educations: Vec<EducationContent>,
    #[serde(default)]
    #[validate(length(max = 200), nested)]
    certifications: Vec<CertificationContent>,
    #[serde(default)]
    #[validate(length(max = 200), nested)]
    trainings: Vec<TrainingContent>,
    #[serde(default)]
    #[validate(length(max = 200), nested)]
    competencies: Vec<CompetencyContent>,
    #[serde(default)]
    #[validate(length(max = 200), nested)]
    languages: Vec<Language>,
    #[serde(default)]
    #[validate(length(max = 200), custom(function = validation::validate_hobby_lengths))]
    hobbies: Vec<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProfileImportResult {
    name: ImportCounts,
    headline: ImportCounts,
    career_goals: ImportCounts,
    experiences: ImportCounts,
    educations: ImportCounts,
    certifications: ImportCounts,
    trainings: ImportCounts,
    competencies: ImportCounts,
    languages: ImportCounts,
    hobbies: ImportCounts,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportCounts {
    #[schema(value_type = i32)]
    added_count: usize,
    /// Entries that the profile already had, and text that was not replaced.
    #[schema(value_type = i32)]
    skipped_count: usize,
}

impl ImportCounts {
    fn new(imported_count: usize, added_count: usize) -> Self {
        Self {
            added_count,
            skipped_count: imported_count - added_count,
        }
    }
}

/// Adds the entries that the profile lacks, in one transaction. It changes no existing entry.
#[utoipa::path(request_body = ProfileImport, responses((status = 200, body = ProfileImportResult)))]
#[post("/me/import")]
pub async fn import_profile(
    member: Member,
    state: web::Data<AppState>,
    import: ValidJson<ProfileImport>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    let profile = queries::lock_own_profile(&mut transaction, member.id).await?;

    let (name, name_counts) = merge_text(&profile.name, &import.name, import.replace_text);
    let (headline, headline_counts) =
        merge_text(&profile.headline, &import.headline, import.replace_text);
    let (career_goals, goal_counts) = merge_text(
        &profile.career_goals,
        &import.career_goals,
        import.replace_text,
    );
    let new_languages = rules::select_new_entries(
        "languages",
        &profile.languages,
        &import.languages,
        |imported, stored| rules::matches_text(&imported.name, &stored.name),
    )?;
    let new_hobbies = rules::select_new_entries(
        "hobbies",
        &profile.hobbies,
        &import.hobbies,
        |imported, stored| rules::matches_text(imported, stored),
    )?;
    let result = ProfileImportResult {
        name: name_counts,
        headline: headline_counts,
        career_goals: goal_counts,
        experiences: import_section(&mut transaction, &profile, &import.experiences).await?,
        educations: import_section(&mut transaction, &profile, &import.educations).await?,
        certifications: import_section(&mut transaction, &profile, &import.certifications).await?,
        trainings: import_section(&mut transaction, &profile, &import.trainings).await?,
        competencies: import_section(&mut transaction, &profile, &import.competencies).await?,
        languages: ImportCounts::new(import.languages.len(), new_languages.len()),
        hobbies: ImportCounts::new(import.hobbies.len(), new_hobbies.len()),
    };
    let changes = UpdateProfileRequest {
        name,
        headline,
        career_goals,
        languages: Some([profile.languages, new_languages].concat()),
        hobbies: Some([profile.hobbies, new_hobbies].concat()),
        ..UpdateProfileRequest::default()
    };
    queries::update_profile(&mut transaction, member.id, &changes).await?;
    transaction.commit().await?;

    Ok(HttpResponse::Ok().json(result))
}

async fn import_section<Entry: SectionEntry>(
    connection: &mut PgConnection,
    profile: &Profile,
    imported_entries: &[Entry],
) -> ApiResult<ImportCounts> {
    for (index, entry) in imported_entries.iter().enumerate() {
        entry.check_dates().map_err(|error| {
            let path = format!("{}.{index}.{}", Entry::SECTION_NAME, error.field_name);
            ApiError::invalid_field(&path, error.message)
        })?;
    }
    let stored_entries: Vec<Entry> = Entry::get_records(profile)
        .iter()
        .map(Entry::from_record)
        .collect();
    let new_entries = rules::select_new_entries(
        Entry::SECTION_NAME,
        &stored_entries,
        imported_entries,
        Entry::is_duplicate_of,
    )?;
    for entry in &new_entries {
        entry
            .upsert_row(connection, Uuid::now_v7(), profile.user_id)
            .await?;
    }
    Ok(ImportCounts::new(imported_entries.len(), new_entries.len()))
}

/// Returns the text to store, or `None` to keep `stored`.
fn merge_text(
    stored: &str,
    imported: &Option<String>,
    may_replace: bool,
) -> (Option<String>, ImportCounts) {
    match imported.as_deref() {
        None | Some("") => (None, ImportCounts::new(0, 0)),
        Some(text) if text != stored && (stored.is_empty() || may_replace) => {
            (Some(text.to_owned()), ImportCounts::new(1, 1))
        }
        Some(_) => (None, ImportCounts::new(1, 0)),
    }
}
