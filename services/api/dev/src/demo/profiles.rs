use std::collections::BTreeMap;

use anyhow::{Context, Result};
use chrono::Months;
use crewgrid_dev::api_client::JsonExt;
use serde::Deserialize;
use serde_json::{Value, json};

use super::{Demo, add_days_to_today};

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct DemoProfile {
    available_in_days: Option<i64>,
    #[serde(default)]
    certifications: BTreeMap<String, i64>,
    experiences: Vec<Value>,
    #[serde(flatten)]
    other_fields: Value,
}

pub async fn seed_profiles(demo: &Demo) -> Result<()> {
    let profiles: BTreeMap<String, DemoProfile> =
        toml::from_str(include_str!("../../data/profiles.toml"))?;
    let catalogue = demo
        .get_member("member")
        .get("/certifications/catalogue")
        .await
        .expect_success();

    for (handle, mut profile) in profiles {
        for experience in &mut profile.experiences {
            experience["companyId"] = json!(demo.record_ids.get(experience.get_str("employer")));
        }
        let mut body = profile.other_fields;
        body["experiences"] = json!(profile.experiences);
        body["availableFrom"] = json!(profile.available_in_days.map(add_days_to_today));
        body["certifications"] = profile
            .certifications
            .iter()
            .map(|(id, &day_offset)| build_certification(&catalogue, id, day_offset))
            .collect::<Result<_>>()?;

        // Each route reads its own fields of the body.
        let member = demo.get_member(&handle);
        member
            .patch("/me/profile", body.clone())
            .await
            .expect_success();
        member.post("/me/import", body).await.expect_success();
    }
    Ok(())
}

fn build_certification(catalogue: &Value, catalogue_id: &str, day_offset: i64) -> Result<Value> {
    let entry = catalogue
        .get_items()
        .iter()
        .find(|entry| entry["id"] == catalogue_id)
        .with_context(|| format!("no catalogue entry has the id {catalogue_id}"))?;
    let date = add_days_to_today(day_offset);
    let (issue_date, expiry_date) = match entry["validityMonths"].as_u64() {
        Some(months) => (date - Months::new(months.try_into()?), Some(date)),
        None => (date, None),
    };
    Ok(json!({
        "name": entry["name"],
        "issuer": entry["issuer"],
        "issueDate": issue_date,
        "expiryDate": expiry_date,
    }))
}
