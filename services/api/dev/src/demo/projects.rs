use anyhow::Result;
use chrono::TimeDelta;
use crewgrid_dev::api_client::JsonExt;
use serde::Deserialize;
use serde_json::json;

use super::Demo;

#[derive(Deserialize)]
struct ProjectFile {
    projects: Vec<DemoProject>,
}

#[derive(Deserialize)]
struct DemoProject {
    owner: String,
    title: String,
    description: String,
    category: String,
    status: String,
    age_days: i64,
    /// The handles of the other members, in the order in which they join.
    members: Vec<String>,
}

pub async fn seed_projects(demo: &mut Demo) -> Result<()> {
    let file: ProjectFile = toml::from_str(include_str!("../../data/projects.toml"))?;
    for project in file.projects {
        demo.set_clock_back(TimeDelta::days(project.age_days));
        let project_id = create_project(demo, &project).await;
        demo.record_ids.insert(project.title, project_id);
    }
    Ok(())
}

async fn create_project(demo: &Demo, project: &DemoProject) -> String {
    let owner = demo.get_member(&project.owner);
    let body = json!({
        "title": project.title,
        "description": project.description,
        "category": project.category,
        "status": "planning",
    });
    let created_project = owner.post("/projects", body).await.expect_success();
    let project_id = created_project.get_str("id");

    for handle in &project.members {
        demo.fakes.clock.advance(TimeDelta::hours(7));
        demo.get_member(handle)
            .put(format!("/projects/{project_id}/membership"), json!({}))
            .await
            .expect_success();
    }
    // The status comes last, because a completed project cannot be joined.
    owner
        .patch(
            format!("/projects/{project_id}"),
            json!({ "status": project.status }),
        )
        .await
        .expect_success();
    project_id.to_owned()
}
