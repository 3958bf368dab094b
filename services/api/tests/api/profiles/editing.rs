use serde_json::json;

use super::fixtures::*;
use crate::support::*;

#[tokio::test]
async fn update_stores_every_editable_field() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    let changes = json!({
        "name": "نور السيد",
        "headline": "H₂S <10 ppm, R&D <b>lead</b>",
        "photoUrl": upload_image(&member, "avatar").await,
        "country": "AE",
        "city": "Abu Dhabi",
        "phone": "+971 (2) 555-0142",
        "availableFrom": "2031-04-12",
        "memberType": "graduate",
        "categories": ["downstream", "technology"],
        "languages": [{ "name": "Arabic", "level": "native" }, { "name": "French", "level": null }],
        "hobbies": ["Sailing", "Chess"],
        "careerGoals": "Lead an HSE team.",
        "messagePrivacy": "connections",
    });

    member
        .patch("/me/profile", changes.clone())
        .await
        .expect_success();

    assert_has_fields(&get_own_profile(&member).await, changes);
}

#[tokio::test]
async fn update_keeps_the_fields_that_it_omits() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    let details = json!({ "city": "Aberdeen", "phone": "01224 496000", "hobbies": ["Sailing"] });
    let original = member.patch("/me/profile", details).await.expect_success();
    let changes = json!({ "headline": "Lead Technician" });

    let updated = member
        .patch("/me/profile", changes.clone())
        .await
        .expect_success();

    assert_eq!(updated, merge_json(original, changes));
}

#[tokio::test]
async fn null_or_empty_text_removes_an_optional_field() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    let details = json!({
        "photoUrl": upload_image(&member, "avatar").await,
        "city": "Aberdeen",
        "phone": "01224 496000",
        "availableFrom": "2031-04-12",
    });
    member.patch("/me/profile", details).await.expect_success();

    let changes = json!({ "photoUrl": null, "city": " ", "phone": "", "availableFrom": null });
    let updated = member.patch("/me/profile", changes).await.expect_success();

    assert_has_fields(
        &updated,
        json!({ "photoUrl": null, "city": null, "phone": null, "availableFrom": null }),
    );
}

#[tokio::test]
async fn update_names_the_invalid_field() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    let too_many_hobbies: Vec<String> = (0..201).map(|index| format!("Hobby {index}")).collect();

    for (field_name, value) in [
        ("name", json!("")),
        ("categories", json!([])),
        ("city", json!("x".repeat(151))),
        ("phone", json!("ask me")),
        ("availableFrom", json!("2031-02-30")),
        ("careerGoals", json!("x".repeat(1001))),
        ("hobbies", json!([""])),
        ("hobbies", json!(["Chess", "chess"])),
        ("hobbies", json!(too_many_hobbies)),
        ("languages", json!([{ "name": "Urdu" }, { "name": "urdu" }])),
        ("photoUrl", json!(upload_image(&member, "chat_image").await)),
    ] {
        member
            .patch("/me/profile", json!({ field_name: value }))
            .await
            .expect_field_error(field_name);
    }
}
