use serde_json::json;

use crate::support::*;

async fn insert_follow(app: &TestApp, follower: &SignedInMember, followee: &SignedInMember) {
    sqlx::query(
        "INSERT INTO member_follows (follower_id, followee_id, created_at) VALUES ($1, $2, now())",
    )
    .bind(follower.id)
    .bind(followee.id)
    .execute(&app.state.pool)
    .await
    .unwrap();
}

/// Inserts `row_count` posts that all have the same timestamp.
async fn insert_posts(app: &TestApp, author: &SignedInMember, category: &str, row_count: i32) {
    sqlx::query(
        "INSERT INTO posts (id, author_id, created_at, category, text)
         SELECT gen_random_uuid(), $1, now(), $2::category, 'Generated'
         FROM generate_series(1, $3)",
    )
    .bind(author.id)
    .bind(category)
    .bind(row_count)
    .execute(&app.state.pool)
    .await
    .unwrap();
}

#[tokio::test]
async fn feed_lists_posts_in_the_members_categories_newest_first() {
    let app = spawn_app().await;
    let (reader, author) = (app.create_member().await, app.create_member().await);
    for (text, category) in [
        ("Older", "upstream"),
        ("Other category", "technology"),
        ("Newer", "upstream"),
    ] {
        create_post(&author, json!({ "text": text, "category": category })).await;
    }

    assert_eq!(
        reader.get("/feed").await.body.collect_field("text"),
        ["Newer", "Older"]
    );
}

#[tokio::test]
async fn feed_includes_own_posts_from_any_category() {
    let app = spawn_app().await;
    let author = app.create_member().await;

    let post_id = create_post(&author, json!({ "category": "technology" })).await;

    assert_eq!(
        author.get("/feed").await.body.collect_field("id"),
        [post_id]
    );
}

#[tokio::test]
async fn feed_includes_each_post_of_a_followed_member_once() {
    let app = spawn_app().await;
    let (follower, author) = (app.create_member().await, app.create_member().await);
    insert_follow(&app, &follower, &author).await;
    for category in ["upstream", "technology", "downstream"] {
        create_post(&author, json!({ "category": category })).await;
    }

    let posts = collect_pages(&follower, "/feed?limit=1").await;

    let categories: Vec<_> = posts.iter().map(|post| post.get_str("category")).collect();
    assert_eq!(categories, ["downstream", "technology", "upstream"]);
}

#[tokio::test]
async fn paging_over_equal_timestamps_skips_and_repeats_nothing() {
    let app = spawn_app().await;
    let author = app.create_member().await;
    insert_posts(&app, &author, "upstream", 25).await;

    let posts = collect_pages(&author, "/feed?limit=4").await;

    assert_eq!(posts, author.get("/feed?limit=25").await.body.get_items());
    assert_eq!(posts.len(), 25);
}

#[tokio::test]
async fn feed_finds_a_post_behind_thousands_in_other_categories() {
    let app = spawn_app().await;
    let (reader, author) = (app.create_member().await, app.create_member().await);
    let post_id = create_post(&author, json!({})).await;

    insert_posts(&app, &author, "technology", 2000).await;

    assert_eq!(
        reader.get("/feed").await.body.collect_field("id"),
        [post_id]
    );
}

#[tokio::test]
async fn author_filter_lists_only_that_members_posts() {
    let app = spawn_app().await;
    let (reader, author) = (app.create_member().await, app.create_member().await);
    create_post(&reader, json!({})).await;
    let post_id = create_post(&author, json!({ "category": "technology" })).await;

    let page = reader
        .get(format!("/posts?authorId={}", author.id))
        .await
        .expect_success();

    assert_eq!(page.collect_field("id"), [post_id]);
}
