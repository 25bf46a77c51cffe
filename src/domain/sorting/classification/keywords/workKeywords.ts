import type { KeywordTable } from './keywordTable';

/** The output of a job or of study, applications included. */
export const WORK_KEYWORDS: KeywordTable = {
  strongVerbs: {
    software: `debug deploy refactor implement reimplement rebase`,
    office: `proofread onboard recruit clock-in clock-out`,
    study: `study revise`,
  },
  verbs: {
    documents: `draft redraft rewrite write-up type-up outline summarise summarize document compile
      publish hand-in turn-in finalise finalize approve sign-off annotate cite transcribe
      translate`,
    analysis: `analyse analyze evaluate assess audit estimate forecast benchmark validate define
      specify scope prioritise prioritize triage`,
    office: `present pitch interview invoice delegate assign escalate facilitate grade teach tutor
      mentor coordinate conduct supervise distribute circulate cancel-meeting get-feedback
      get-approval get-sign-off`,
    software: `code program develop integrate migrate automate optimise optimize merge commit
      release launch prototype redesign configure provision parse render deprecate instrument
      decouple localise localize`,
    study: `apply-to apply-at read-chapter read-ch`,
  },
  weakVerbs: {
    general: `write review prepare prep finish complete work work-on create design build update edit
      add test meet enter input process generate investigate identify determine verify calculate
      format convert export import modify improve rename enable disable resolve track log map model
      print scan copy file upload rework expand include allow handle support display show apply
      establish consolidate gather populate extract incorporate simplify clarify refine tweak revamp
      extend reduce increase provide ensure monitor describe revisit promote advertise submit
      resubmit compose`,
  },
  strongTerms: {
    office: `meeting mtg presentation slides slide-deck pitch-deck powerpoint ppt spreadsheet report
      time-sheet time-card invoice invoicing payroll proposal agenda stand-up retrospective webinar
      deliverable roadmap okr kpi rfp rfq sow sop expense-report performance-review appraisal
      one-on-one business-plan business-case case-study press-release white-paper onboarding
      resignation conference-call status-update`,
    jobSearch: `resume cv cover-letter job job-application internship interview linkedin
      phone-interview`,
    study: `homework hw assignment essay thesis dissertation exam midterm quiz coursework syllabus
      lecture lesson-plan problem-set pset worksheet flashcard bibliography literature-review
      scholarship personal-statement college-application grading marking revision study-guide
      lecture-notes discussion-post discussion-board`,
    software: `bug code codebase api database sql backend frontend repo repository github gitlab git
      jira pull-request unit-test deployment documentation readme changelog`,
  },
  terms: {
    people: `client customer boss manager supervisor colleague coworker team staff employee intern
      candidate applicant recruiter stakeholder investor vendor supplier committee department hr ceo
      cfo cto director professor prof student advisor prospect leads trainee apprentice new-hire
      contractor consultant subcontractor sponsor donor shareholder attendee participant faculty
      dean principal teacher classmate exec executive leadership personnel`,
    office: `work project business company conference workshop seminar training briefing brief memo
      minutes handover kickoff offsite retro demo pitch deadline milestone strategy initiative
      objective workflow process procedure policy compliance governance audit contract agreement nda
      tender bid quote estimate expenses reimbursement purchase-order po work-order inventory
      procurement shift rota roster staffing hiring headcount pto overtime org-chart feedback
      evaluation assessment review approval orientation charter bylaws mandate memorandum addendum
      amendment affidavit deposition subpoena litigation patent trademark gdpr osha iso sla mou msa
      erp sap cad autocad webex teams trello asana basecamp kanban scrum gantt logistics operations
      ops warehouse manufacturing calibration commissioning submittal change-order incident
      escalation helpdesk expo trade-show summit symposium keynote networking`,
    documents: `document doc draft template outline summary abstract manuscript spec specification
      requirement guideline handbook manual handout appendix diagram flowchart chart graph matrix
      timeline excel sharepoint visio pdf transcript questionnaire survey portfolio slide docs
      writeup overview synopsis rationale justification recommendation findings conclusion
      introduction intro glossary footnote checklist scorecard datasheet infographic schematic
      blueprint edits proofs submission workbook pivot-table tableau`,
    finance: `forecast revenue sales pricing margin profit ledger accrual reconciliation receivable
      payable billing accounting bookkeeping quickbooks financials quarterly q1 q2 q3 q4 month-end
      year-end grant funding projection variance valuation depreciation commission capex opex roi
      cash-flow balance-sheet journal-entry fiscal fy ytd`,
    marketing: `marketing campaign newsletter branding brand logo brochure flyer banner advert ad
      advertising seo analytics metrics content blog blog-post website site webpage web homepage
      landing-page wordpress mailchimp crm salesforce hubspot promo promotion outreach competitor
      mockup wireframe storyboard figma product launch press publicity testimonial copywriting
      tagline slogan persona funnel conversion engagement retention acquisition segmentation
      audience subscriber affiliate sponsorship partnership fundraising adwords keyword collateral
      catalog catalogue signage graphics thumbnail social-media mailing-list`,
    study: `class course module semester lab paper study research textbook tutorial finals
      university uni college curriculum rubric grades citation capstone phd mba gre gmat lsat mcat
      gcse certification cpd cpe math maths algebra calculus geometry statistics stats physics
      chemistry chem biology bio science economics econ psychology psych sociology philosophy
      anatomy engineering experiment analysis methodology hypothesis lesson classroom chapter ch
      chap readings vocab vocabulary grammar equation theorem proof trig trigonometry precalc calc
      physiology pharmacology pathology microbiology biochemistry genetics ecology geology
      linguistics ethics civics anthropology theory practicum prelab moodle blackboard quizlet
      coursera udemy ielts toefl ucas irb`,
    software: `software server script query schema data dataset db dashboard feature function
      algorithm architecture framework interface ui ux qa uat testing sprint backlog user login
      authentication config configuration migration integration implementation pipeline plugin
      widget component endpoint cache exception error crash regression staging prod production dev
      devops sdk css html javascript js typescript python java php ruby json xml csv docker
      kubernetes aws azure linux vm vpn dns ssl firewall jenkins confluence pr prototype navbar
      sidebar dropdown tooltip header footer modal validation optimisation optimization command cli
      gui parser compiler runtime syntax variable parameter argument attribute method object array
      string regex boolean enum callback handler listener middleware webhook token oauth auth sso
      ldap encryption permission vulnerability proxy cluster node instance domain hosting url http
      ftp ssh sitemap favicon redirect browser logging latency performance timeout dependency hotfix
      beta mvp usability accessibility responsive pagination checkbox dialog popup toolbar
      navigation animation sprite shader metadata mapping simulation classifier installer automation
      infrastructure sandbox postgres mysql mongodb redis nginx django rails react angular jquery
      npm ios android`,
  },
  weakTerms: {
    general: `office school notes test plan planning status update progress issue task action item
      page section figure model design layout system service network platform portal program
      application app tool version release build log tracker results records question problem
      exercises topic article post copy file folder info information detail description profile
      board group support access admin management budget schedule hours link field button icon menu
      image reference sample english history geography literature unit phase scope risk resource
      default option setting value column row tab screen view mode format source output level
      category tag comment request rule role criteria standard quality capacity allocation coverage
      structure concept approach solution example definition term entry number stage session event
      panel index mobile desktop`,
  },
};
