//! Runs the server binary's `moderate` subcommands on the test's database.

use std::process::Output;

use crate::reports::send_report;
use crate::support::*;

struct Scenario {
    app: TestApp,
    author: TestUser,
    reporter: TestUser,
    workout: TestRecord,
    post: TestRecord,
}

async fn create_reported_post(pool: PgPool) -> Scenario {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let reporter = app.create_user("reporter").await;
    let workout = build_workout("public");
    let post = build_post(&workout, "public").with("/caption", "\u{1b}[2JBuy pills");
    author.store([&workout, &post]).await;
    send_report(&reporter, "post", post.id).await;
    Scenario {
        app,
        author,
        reporter,
        workout,
        post,
    }
}

fn execute_command(app: &TestApp, command_line: &str) -> Output {
    app.build_server_command()
        .arg("moderate")
        .args(command_line.split(' '))
        .output()
        .unwrap()
}

/// Asserts success and returns the standard output.
fn run_command(app: &TestApp, command_line: &str) -> String {
    let output = execute_command(app, command_line);
    assert!(output.status.success(), "{output:?}");
    String::from_utf8(output.stdout).unwrap()
}

fn get_first_report_id(app: &TestApp) -> String {
    let listing = run_command(app, "list-reports");
    listing.split_whitespace().nth(1).unwrap().to_owned()
}

#[sqlx::test]
async fn list_reports_prints_target(pool: PgPool) {
    let Scenario { app, post, .. } = create_reported_post(pool).await;

    let listing = run_command(&app, "list-reports");

    assert!(
        listing.contains(&format!("Target:   post {}", post.id)),
        "{listing}"
    );
}

#[sqlx::test]
async fn list_reports_escapes_terminal_commands(pool: PgPool) {
    let Scenario { app, .. } = create_reported_post(pool).await;

    let listing = run_command(&app, "list-reports");

    assert!(listing.contains(r"> \u{1b}[2JBuy pills"), "{listing:?}");
}

#[sqlx::test]
async fn show_media_prints_url_of_reported_image(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let photo = app.upload_photo(&user).await;
    user.patch("/me", json!({ "avatarMediaId": photo.id }))
        .await;
    send_report(&app.create_user("reporter").await, "user", user.id).await;

    let url = run_command(&app, &format!("show-media {}", get_first_report_id(&app)));

    assert_eq!(
        request_url(url.trim()).await.headers()["content-type"],
        "image/jpeg"
    );
}

#[sqlx::test]
async fn dismiss_report_resolves_it(pool: PgPool) {
    let Scenario { app, .. } = create_reported_post(pool).await;

    run_command(
        &app,
        &format!("dismiss-report {}", get_first_report_id(&app)),
    );

    assert_eq!(run_command(&app, "list-reports"), "Unresolved reports: 0\n");
}

#[sqlx::test]
async fn remove_post_resolves_its_reports(pool: PgPool) {
    let Scenario { app, post, .. } = create_reported_post(pool).await;

    run_command(&app, &format!("remove-post {}", post.id));

    assert_eq!(run_command(&app, "list-reports"), "Unresolved reports: 0\n");
}

#[sqlx::test]
async fn removed_post_stays_hidden_after_edit(pool: PgPool) {
    let Scenario {
        app,
        author,
        reporter,
        post,
        ..
    } = create_reported_post(pool).await;

    run_command(&app, &format!("remove-post {}", post.id));
    reporter.get(&post.path()).await.assert_status_not_found();

    author.store([&post.with("/caption", "Edited")]).await;
    reporter.get(&post.path()).await.assert_status_not_found();
}

#[sqlx::test]
async fn remove_workout_hides_it_and_its_posts(pool: PgPool) {
    let Scenario {
        app,
        reporter,
        workout,
        post,
        ..
    } = create_reported_post(pool).await;

    run_command(&app, &format!("remove-workout {}", workout.id));

    reporter
        .get(&workout.path())
        .await
        .assert_status_not_found();
    reporter.get(&post.path()).await.assert_status_not_found();
}

#[sqlx::test]
async fn removed_post_stays_hidden_after_deletion_and_restoration(pool: PgPool) {
    let scenario = create_reported_post(pool).await;
    let post = scenario.post;
    run_command(&scenario.app, &format!("remove-post {}", post.id));

    scenario.author.store([&post.with("/deleted", true)]).await;
    scenario.author.store([&post]).await;

    let response = scenario.reporter.get(&post.path()).await;
    response.assert_status_not_found();
}

#[sqlx::test]
async fn removed_workout_stays_hidden_after_deletion_and_restoration(pool: PgPool) {
    let scenario = create_reported_post(pool).await;
    let workout = scenario.workout;
    run_command(&scenario.app, &format!("remove-workout {}", workout.id));

    scenario
        .author
        .store([&workout.with("/deleted", true)])
        .await;
    scenario.author.store([&workout]).await;

    let response = scenario.reporter.get(&workout.path()).await;
    response.assert_status_not_found();
}

#[sqlx::test]
async fn remove_comment_deletes_it(pool: PgPool) {
    let Scenario {
        app, author, post, ..
    } = create_reported_post(pool).await;
    let comment_id = Uuid::new_v4();
    author.send_comment(&post, comment_id, "Buy pills").await;

    run_command(&app, &format!("remove-comment {comment_id}"));

    assert_eq!(
        author.get_json(&post.path()).await["post"]["commentCount"],
        0
    );
}

#[sqlx::test]
async fn suspended_user_is_refused_until_reinstated(pool: PgPool) {
    let Scenario { app, author, .. } = create_reported_post(pool).await;

    run_command(&app, &format!("suspend-user {}", author.id));
    assert_error(
        &author.get("/me").await,
        StatusCode::UNAUTHORIZED,
        "account_suspended",
    );

    run_command(&app, &format!("reinstate-user {}", author.id));
    author.get("/me").await.assert_status_ok();
}

#[sqlx::test]
async fn command_fails_for_unknown_id(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let output = execute_command(&app, "remove-post 00000000-0000-0000-0000-000000000000");

    let message = String::from_utf8(output.stderr).unwrap();
    assert_eq!(output.status.code(), Some(1));
    assert!(message.contains("no post has id 00000000-"), "{message}");
}
