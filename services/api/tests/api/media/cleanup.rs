use chrono::TimeDelta;
use crewgrid_api::features::media::DeleteUnusedMedia;
use serde_json::json;

use crate::support::*;

async fn run_cleanup_after(app: &TestApp, delay: TimeDelta) {
    app.advance_clock(delay);
    app.run_task(DeleteUnusedMedia {}).await;
}

#[tokio::test]
async fn unreferenced_upload_is_deleted_after_a_day() {
    let app = spawn_app().await;
    upload_image(&app.create_member().await.client, "post_image").await;

    run_cleanup_after(&app, TimeDelta::hours(25)).await;

    assert_eq!(app.count_stored_files(), 0);
}

#[tokio::test]
async fn unreferenced_upload_is_retained_within_a_day() {
    let app = spawn_app().await;
    let owner = app.create_member().await;
    let url = upload_image(&owner, "post_image").await;

    run_cleanup_after(&app, TimeDelta::hours(23)).await;

    assert_eq!(owner.get(url).await.status, 200);
}

#[tokio::test]
async fn posted_image_is_retained() {
    let app = spawn_app().await;
    let author = app.create_member().await;
    let url = upload_image(&author, "post_image").await;
    create_post(&author, json!({ "imageUrls": [url] })).await;

    run_cleanup_after(&app, TimeDelta::days(2)).await;

    assert_eq!(author.get(url).await.status, 200);
}

#[tokio::test]
async fn saved_cv_is_retained() {
    let app = spawn_app().await;
    let owner = app.create_member().await;
    let url = upload_cv(&owner).await;

    run_cleanup_after(&app, TimeDelta::days(2)).await;

    assert_eq!(owner.get(url).await.status, 200);
}

#[tokio::test]
async fn media_references_view_covers_every_foreign_key_to_media() {
    let app = spawn_app().await;

    let uncovered_constraints: Vec<String> = sqlx::query_scalar(
        "SELECT conname::text FROM pg_constraint
         WHERE confrelid = 'media'::regclass AND NOT EXISTS (
             SELECT FROM pg_rewrite JOIN pg_depend ON objid = pg_rewrite.oid
             WHERE ev_class = 'media_references'::regclass
               AND refobjid = conrelid AND refobjsubid = conkey[1]
         )",
    )
    .fetch_all(&app.state.pool)
    .await
    .unwrap();

    assert_eq!(uncovered_constraints, Vec::<String>::new());
}
