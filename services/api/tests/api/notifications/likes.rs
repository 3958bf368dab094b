use super::*;

/// Returns a post's author and the path that likes the post.
async fn create_likeable_post(app: &TestApp) -> (SignedInMember, String) {
    let author = app.create_member().await;
    let like_path = format!("/posts/{}/like", create_post(&author, json!({})).await);
    (author, like_path)
}

async fn add_like(app: &TestApp, like_path: &str, liker_name: &str) -> SignedInMember {
    let liker = create_named_member(app, liker_name).await;
    liker.put(like_path, json!({})).await.expect_success();
    liker
}

#[tokio::test]
async fn likes_of_other_members_share_one_notification() {
    let app = spawn_app().await;
    let (author, like_path) = create_likeable_post(&app).await;

    for name in ["Owen", "Marta", "Jian"] {
        add_like(&app, &like_path, name).await;
    }
    author.put(&like_path, json!({})).await.expect_success();

    assert_eq!(
        list_texts(&author).await,
        ["Jian and 2 others liked your post"]
    );
}

#[tokio::test]
async fn likes_of_one_post_cause_one_push() {
    let app = spawn_app().await;
    let (author, like_path) = create_likeable_post(&app).await;
    register_device(&author).await;

    add_like(&app, &like_path, "Owen").await;
    add_like(&app, &like_path, "Marta").await;

    assert_eq!(app.list_pushes(&author).await.len(), 1);
}

#[tokio::test]
async fn new_like_makes_the_group_unread_again() {
    let app = spawn_app().await;
    let (author, like_path) = create_likeable_post(&app).await;
    add_like(&app, &like_path, "Owen").await;
    author
        .post("/notifications/read", json!({}))
        .await
        .expect_success();

    add_like(&app, &like_path, "Marta").await;

    assert_eq!(get_unread_count(&author).await, 1);
}

#[tokio::test]
async fn withdrawing_the_only_like_removes_the_notification() {
    let app = spawn_app().await;
    let (author, like_path) = create_likeable_post(&app).await;
    let liker = add_like(&app, &like_path, "Owen").await;

    liker.delete(&like_path).await.expect_success();

    assert!(list_texts(&author).await.is_empty());
}

#[tokio::test]
async fn group_does_not_name_a_blocked_liker() {
    let app = spawn_app().await;
    let (author, like_path) = create_likeable_post(&app).await;
    add_like(&app, &like_path, "Owen").await;

    insert_block(&app, &author, &add_like(&app, &like_path, "Marta").await).await;

    assert_eq!(
        author.get("/notifications").await.body["items"][0]["actor"]["name"],
        "Owen"
    );
}
