use anyhow::Result;
use chrono::TimeDelta;
use crewgrid_dev::api_client::JsonExt;
use serde::Deserialize;
use serde_json::json;

use super::{
    Demo,
    images::{Sky, render_scene},
};

#[derive(Deserialize)]
struct PostFile {
    posts: Vec<DemoPost>,
}

#[derive(Deserialize)]
struct DemoPost {
    author: String,
    category: String,
    age_hours: i64,
    text: String,
    /// Scene id and sky.
    #[serde(default)]
    images: Vec<(String, Sky)>,
    /// The title of a demo project.
    project: Option<String>,
    like_count: usize,
    /// Author handle and text.
    #[serde(default)]
    comments: Vec<(String, String)>,
}

pub async fn seed_posts(demo: &Demo) -> Result<()> {
    let file: PostFile = toml::from_str(include_str!("../../data/posts.toml"))?;
    for (post_index, post) in file.posts.iter().enumerate().rev() {
        demo.set_clock_back(TimeDelta::hours(post.age_hours));
        let post_id = create_post(demo, post).await;

        for liker in demo
            .members
            .values()
            .cycle()
            .skip(post_index * 7)
            .take(post.like_count)
        {
            liker
                .put(format!("/posts/{post_id}/like"), json!({}))
                .await
                .expect_success();
        }
        for (handle, text) in &post.comments {
            demo.fakes.clock.advance(TimeDelta::minutes(17));
            demo.get_member(handle)
                .post(
                    format!("/posts/{post_id}/comments"),
                    json!({ "text": text }),
                )
                .await
                .expect_success();
        }
    }
    Ok(())
}

async fn create_post(demo: &Demo, post: &DemoPost) -> String {
    let author = demo.get_member(&post.author);
    let mut image_urls = Vec::new();
    for (scene_id, sky) in &post.images {
        let upload = author
            .upload_file("post_image", "image.png", render_scene(scene_id, *sky))
            .await;
        image_urls.push(upload.expect_success()["url"].take());
    }
    let body = json!({
        "text": post.text,
        "category": post.category,
        "imageUrls": image_urls,
        "projectId": post.project.as_ref().map(|title| &demo.record_ids[title]),
    });
    author
        .post("/posts", body)
        .await
        .expect_success()
        .get_str("id")
        .to_owned()
}
