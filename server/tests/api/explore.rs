use axum::http::Method;

use crate::support::*;

async fn search_titles(viewer: &TestUser, parameter: &str, value: &str) -> Value {
    let request = viewer.build_request(Method::GET, "/explore");
    let response = request.add_query_param(parameter, value).await;
    select_each(
        &response.assert_status_ok().json::<Value>()["workouts"],
        "/title",
    )
}

/// "Heavy Push" has one bench press item, and "Épique Legs" four back squat items.
async fn create_public_workouts(author: &TestUser) -> [TestRecord; 2] {
    let legs = build_workout("public")
        .with("/title", "Épique Legs")
        .with("/items", vec![build_item(BACK_SQUAT_ID, 0); 4]);
    let workouts = [build_workout("public"), legs];
    author.store(&workouts).await;
    workouts
}

#[sqlx::test]
async fn explore_lists_most_saved_first(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let [_, legs] = create_public_workouts(&author).await;

    viewer.save(&legs).await;

    assert_eq!(
        search_titles(&viewer, "q", "").await,
        json!(["Épique Legs", "Heavy Push"])
    );
}

#[sqlx::test]
async fn explore_lists_only_public_workouts(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let [push, legs] = create_public_workouts(&author).await;

    author
        .store([
            &push.with("/visibility", "private"),
            &legs.with("/visibility", "followers"),
        ])
        .await;

    assert_eq!(search_titles(&author, "q", "").await, json!([]));
}

#[sqlx::test]
async fn explore_omits_blocked_author(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    create_public_workouts(&author).await;

    app.create_block(&viewer, &author).await;

    assert_eq!(search_titles(&viewer, "q", "").await, json!([]));
}

#[sqlx::test]
async fn search_matches_prefixes_of_title_and_exercise_names(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    create_public_workouts(&author).await;

    assert_eq!(
        search_titles(&author, "q", "hea benc").await,
        json!(["Heavy Push"])
    );
}

#[sqlx::test]
async fn search_ignores_case_and_accents(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    create_public_workouts(&author).await;

    assert_eq!(
        search_titles(&author, "q", "EPIQUE lég").await,
        json!(["Épique Legs"])
    );
}

#[sqlx::test]
async fn search_operators_are_treated_as_text(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    create_public_workouts(&author).await;

    for text in ["%", "'", "&", ":*", "\\", "_", "push | legs", "!zzz"] {
        assert_eq!(search_titles(&author, "q", text).await, json!([]), "{text}");
    }
}

#[sqlx::test]
async fn explore_filters_by_muscle_group(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    create_public_workouts(&author).await;

    assert_eq!(
        search_titles(&author, "muscle", "chest").await,
        json!(["Heavy Push"])
    );
}

#[sqlx::test]
async fn explore_filters_by_exercise_count(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    create_public_workouts(&author).await;

    assert_eq!(
        search_titles(&author, "count", "four_to_six").await,
        json!(["Épique Legs"])
    );
}

#[sqlx::test]
async fn second_page_continues_after_20_workouts(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let workouts: Vec<_> = (0..21).map(|_| build_workout("public")).collect();
    author.store(&workouts).await;
    let first_page = author.get_json("/explore").await;
    let cursor = first_page["nextCursor"].as_str().unwrap();

    let second_page = author.get_json(&format!("/explore?cursor={cursor}")).await;

    let last_id = workouts.iter().map(|workout| workout.id).min();
    assert_eq!(
        select_each(&second_page["workouts"], "/id"),
        json!([last_id])
    );
}

#[sqlx::test]
async fn invalid_search_text_returns_422(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let viewer = app.create_user("viewer").await;

    for text in ["a".repeat(101), "a%00b".to_owned()] {
        let response = viewer.get(&format!("/explore?q={text}")).await;

        response.assert_status(StatusCode::UNPROCESSABLE_ENTITY);
    }
}
