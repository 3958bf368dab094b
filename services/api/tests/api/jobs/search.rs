use serde_json::json;

use super::fixtures::*;
use crate::{companies::fixtures::update_company, support::*};

async fn search_ids(viewer: &ApiClient, text: &str) -> Vec<String> {
    let encoded_text: String = url::form_urlencoded::byte_serialize(text.as_bytes()).collect();
    list_ids(viewer, format!("/jobs?q={encoded_text}")).await
}

#[tokio::test]
async fn each_filter_selects_the_jobs_with_its_value() {
    let app = spawn_app().await;
    let employer = create_employer(&app).await;
    employer.create_job(json!({})).await;

    for (overrides, query) in [
        (json!({ "category": "downstream" }), "category=downstream"),
        (json!({ "country": "AO" }), "country=AO"),
        (json!({ "remote": true }), "remote=true"),
        (json!({ "type": "full-time" }), "type=full-time"),
        (json!({ "workSite": "offshore" }), "workSite=offshore"),
        (
            json!({ "experienceLevel": "entry" }),
            "experienceLevel=entry",
        ),
        (json!({ "visaSponsorship": true }), "visaSponsorship=true"),
    ] {
        let job_id = employer.create_job(overrides).await;
        assert_eq!(
            list_ids(&employer.admin, format!("/jobs?{query}")).await,
            [job_id],
            "{query}"
        );
    }
}

#[tokio::test]
async fn job_must_match_the_text_and_every_filter() {
    let app = spawn_app().await;
    let employer = create_employer(&app).await;
    employer
        .create_job(json!({ "title": "Driller", "country": "NO", "remote": true }))
        .await;
    employer.create_job(json!({ "title": "Driller" })).await;
    employer.create_job(json!({ "country": "NO" })).await;
    let job_id = employer
        .create_job(json!({ "title": "Driller", "country": "NO" }))
        .await;

    assert_eq!(
        list_ids(&employer.admin, "/jobs?q=driller&country=NO&remote=false").await,
        [job_id]
    );
}

#[tokio::test]
async fn text_finds_a_job_by_role_company_location_or_certificate() {
    let app = spawn_app().await;
    let employer = create_employer(&app).await;
    employer.create_job(json!({ "title": "Accountant" })).await;
    let job_id = employer
        .create_job(json!({
            "title": "E&I Technician",
            "location": "Tromsø",
            "requirements": build_requirements(&[&["opito-huet"], &["oeuk-medical"]]),
        }))
        .await;

    for text in [
        " TECHNICIANS ",
        "tech",
        "e & i",
        "electrical and instrumentation",
        "nordhav technician",
        "tromso",
        "HUET",
        "OGUK medical",
        "Helicopter Underwater Escape Training",
    ] {
        assert_eq!(
            search_ids(&employer.admin, text).await,
            [job_id.as_str()],
            "{text}"
        );
    }
}

#[tokio::test]
async fn text_finds_a_job_by_words_of_its_description() {
    let app = spawn_app().await;
    let employer = create_employer(&app).await;
    employer.create_job(json!({})).await;
    let job_id = employer
        .create_job(json!({ "description": "Gearbox overhauls near Tromsø." }))
        .await;

    for text in ["gearbox", "tromso overhauls", "gearbox technician"] {
        assert_eq!(
            search_ids(&employer.admin, text).await,
            [job_id.as_str()],
            "{text}"
        );
    }
}

#[tokio::test]
async fn filters_apply_to_a_match_in_the_description() {
    let app = spawn_app().await;
    let employer = create_employer(&app).await;
    employer
        .create_job(json!({ "description": "Gearbox", "country": "DE" }))
        .await;
    let job_id = employer
        .create_job(json!({ "description": "Gearbox", "country": "NO" }))
        .await;

    assert_eq!(
        list_ids(&employer.admin, "/jobs?q=gearbox&country=NO").await,
        [job_id]
    );
}

#[tokio::test]
async fn one_word_of_a_spelled_out_certificate_does_not_match() {
    let app = spawn_app().await;
    let employer = create_employer(&app).await;
    employer
        .create_job(json!({ "requirements": build_requirements(&[&["opito-bosiet"]]) }))
        .await;

    assert!(search_ids(&employer.admin, "safety").await.is_empty());
}

#[tokio::test]
async fn blank_text_is_no_filter() {
    let app = spawn_app().await;
    let employer = create_employer(&app).await;
    let job_id = employer.create_job(json!({})).await;

    assert_eq!(search_ids(&employer.admin, "  ").await, [job_id]);
}

#[tokio::test]
async fn query_syntax_is_read_as_plain_text() {
    let app = spawn_app().await;
    let employer = create_employer(&app).await;
    employer.create_job(json!({})).await;

    for text in [
        "%",
        "'",
        "\\",
        "!driller",
        "driller | turbine",
        ":*",
        "#job",
    ] {
        assert!(search_ids(&employer.admin, text).await.is_empty(), "{text}");
    }
}

#[tokio::test]
async fn removed_requirement_no_longer_matches() {
    let app = spawn_app().await;
    let employer = create_employer(&app).await;
    let job_id = employer
        .create_job(json!({ "requirements": build_requirements(&[&["pmp"]]) }))
        .await;

    employer
        .update_job(&job_id, json!({ "requirements": [] }))
        .await
        .expect_success();

    assert!(search_ids(&employer.admin, "PMP").await.is_empty());
}

#[tokio::test]
async fn renamed_company_is_found_only_by_its_new_name() {
    let app = spawn_app().await;
    let employer = create_employer(&app).await;
    let job_id = employer.create_job(json!({})).await;

    let changes = json!({ "name": "Baltic Power" });
    update_company(&employer.admin, &employer.company_id, changes)
        .await
        .expect_success();

    assert_eq!(search_ids(&employer.admin, "baltic").await, [job_id]);
    assert!(search_ids(&employer.admin, "nordhav").await.is_empty());
}

#[tokio::test]
async fn search_continues_in_order_past_the_jobs_that_it_scans_by_date() {
    let app = spawn_app().await;
    let employer = create_employer(&app).await;
    sqlx::query(
        "INSERT INTO jobs (id, company_id, status, category, job_type, remote, country, title,
                           description, created_at, published_at)
         SELECT gen_random_uuid(), $1::uuid, 'open', 'upstream', 'contract', age > 998, 'NO', age,
                'Role', now(), now() - age * interval '1 minute'
         FROM generate_series(1, 1003) AS age",
    )
    .bind(&employer.company_id)
    .execute(&app.state.pool)
    .await
    .unwrap();

    for path in ["/jobs?remote=true", "/jobs?remote=true&q=role"] {
        let page = employer.admin.get(path).await.expect_success();

        assert_eq!(
            page.collect_field("title"),
            ["999", "1000", "1001", "1002", "1003"],
            "{path}"
        );
    }
}
